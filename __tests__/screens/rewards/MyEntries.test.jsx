import {screen, userEvent} from '@testing-library/react-native';
import {findButton} from '../../support/controls';
import {buildDraw, buildWonDraw} from '../../support/drawFixtures';
import {emitStreamEvent, getOpenStreams} from '../../support/eventStreams';
import {renderScreen} from '../../support/renderScreen';
import {setOnline} from '../../support/renderWithProviders';

function renderEntries(items) {
  return renderScreen('Rewards', {
    params: {segment: 'entries'},
    responses: {listEnteredDraws: {items}},
  });
}

function emitTotals(draw, totals) {
  const data = {drawId: draw.id, status: 'open', ...totals};
  return emitStreamEvent('/me/stream', {data});
}

test('offers to find events when there are no entries', async () => {
  renderEntries([]);

  expect(await findButton('Find events')).toBeOnTheScreen();
});

test('updates totals and odds from the one user stream', async () => {
  const draws = [1, 2].map(entryCount => buildDraw({viewer: {entryCount}}));
  renderEntries(draws);
  await screen.findByLabelText('Your odds: 1 in 123');

  await emitTotals(draws[1], {totalEntries: 250});

  expect(await screen.findByLabelText('Total, live: 250')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your odds: 1 in 125')).toBeOnTheScreen();
  expect(getOpenStreams()).toHaveLength(1);
});

test('ignores a streamed total that is older than the loaded one', async () => {
  const draw = buildDraw({viewer: {entryCount: 2}});
  renderEntries([draw]);
  await screen.findByText(draw.prize);

  await emitTotals(draw, {totalEntries: 200});

  expect(screen.getByLabelText('Your odds: 1 in 123')).toBeOnTheScreen();
});

test('shows a win with one haptic when the stream reports the draw as drawn', async () => {
  const draw = buildDraw({viewer: {entryCount: 1}});
  const {server, device} = renderEntries([draw]);
  await screen.findByText('Open');
  server.setResponses({
    listEnteredDraws: {items: [buildWonDraw({id: draw.id})]},
  });

  await emitTotals(draw, {totalEntries: 246, status: 'drawn'});

  expect(await screen.findByText('You won!')).toBeOnTheScreen();
  expect(device.haptics).toEqual(['success']);
});

test.each([
  ['Not won', {status: 'drawn', viewer: {entryCount: 3}}],
  ['Voided', {viewer: {entryCount: 0}}],
  ['Closed', {status: 'closed', viewer: {entryCount: 3}}],
  [
    '20 refunded',
    {
      status: 'cancelled',
      cancelReason: 'event_cancelled',
      viewer: {entryCount: 2, coinsSpent: 20},
    },
  ],
])('labels a draw as %s', async (label, overrides) => {
  renderEntries([buildDraw(overrides)]);

  expect(await screen.findByText(label)).toBeOnTheScreen();
});

test('shows the prize code and instructions without a connection', async () => {
  renderEntries([buildWonDraw()]);
  const button = await findButton('Show my prize code');
  await setOnline(false);

  await userEvent.press(button);

  expect(await screen.findByText('K7QM-4XPD')).toBeOnTheScreen();
  expect(screen.getByText('Ask at the bar.')).toBeOnTheScreen();
});
