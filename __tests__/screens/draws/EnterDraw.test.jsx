import {screen, userEvent} from '@testing-library/react-native';
import {createErrorResponse} from '../../../dev/server/createInMemoryServer';
import {loadReceipt} from '../../../src/services/drawReceipts';
import {findButton, pressControl} from '../../support/controls';
import {buildDraw} from '../../support/drawFixtures';
import {emitStreamEvent} from '../../support/eventStreams';
import {buildEvent, buildUser, getTimeFromNow} from '../../support/fixtures';
import {
  getCurrentRoute,
  renderScreen,
  waitForRoute,
} from '../../support/renderScreen';

const ENTERED = {viewer: {entryCount: 1}};

function buildReceipt({id, seedHash}) {
  return {drawId: id, seedHash, firstNumber: 247, count: 2, coinBalance: 15};
}

function renderEntryForm(drawOverrides, {coinBalance = 35, response} = {}) {
  const draw = buildDraw(drawOverrides);
  const rendered = renderScreen('EnterDraw', {
    params: {drawId: draw.id},
    user: buildUser({coinBalance}),
    responses: {getDraw: draw, enterDraw: response ?? buildReceipt(draw)},
  });
  return {...rendered, draw};
}

test('the stepper shows cost, balance and odds', async () => {
  renderEntryForm();

  await pressControl('One entry more');
  await pressControl('One entry more');

  expect(screen.getByLabelText('Cost: 30 coins')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Balance afterwards: 5 coins'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Odds afterwards: 1 in 83')).toBeOnTheScreen();
});

test('the stepper stops at what the balance pays for', async () => {
  renderEntryForm({}, {coinBalance: 25});

  await pressControl('One entry more');

  expect(await findButton('One entry more')).toBeDisabled();
});

test('a first entry needs the age and rules confirmation', async () => {
  const {server} = renderEntryForm();

  await pressControl('Enter for 10 coins');

  expect(screen.getByText('Check this box to enter.')).toBeOnTheScreen();
  expect(server.getRequests('enterDraw')).toHaveLength(0);
});

test('an entry shows its numbers and stores them with the seed hash', async () => {
  const {server, user, draw} = renderEntryForm();
  await pressControl('One entry more');
  await userEvent.press(screen.getByRole('checkbox'));

  await pressControl('Enter for 20 coins');

  expect(await screen.findByText(/numbers are 247–248/)).toBeOnTheScreen();
  expect(server.getRequests('enterDraw')[0].body).toEqual({
    count: 2,
    entryCost: 10,
    rulesAccepted: true,
  });
  expect(await loadReceipt(user.id, draw.id)).toEqual({
    seedHash: draw.seedHash,
    ranges: [{firstNumber: 247, count: 2}],
  });
});

test.each([
  ['You’ve reached the limit', {viewer: {entryCount: 5}}],
  ['This draw has closed', {closesAt: getTimeFromNow(-1)}],
  ['This draw is paused', {isEventPublished: false}],
  ['Not enough coins', {entryCost: 36}],
])('replaces the Enter button with "%s"', async (title, overrides) => {
  renderEntryForm(overrides);

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Enter for/})).toBeNull();
});

test('a short balance leads to the challenges', async () => {
  renderEntryForm({}, {coinBalance: 5});

  await pressControl('Earn more coins');

  expect(await screen.findByText('More ways to earn')).toBeOnTheScreen();
});

test('Back from the challenges returns to the draw', async () => {
  renderEntryForm({}, {coinBalance: 5});
  await pressControl('Earn more coins');

  await pressControl('Back');

  await waitForRoute('EnterDraw');
});

test('shows the message of a refusal from the server', async () => {
  const error = {code: 'entry_cost_changed', message: 'The cost changed.'};
  renderEntryForm(ENTERED, {response: createErrorResponse(409, error)});

  await pressControl('Enter for 10 coins');

  expect(await screen.findByText(error.message)).toBeOnTheScreen();
});

describe('the draw in Event detail', () => {
  function renderEventDetail(user) {
    const draw = buildDraw();
    const {id, prize, entryCost, closesAt, status, totalEntries} = draw;
    const event = buildEvent({
      draw: {id, prize, entryCost, closesAt, status, totalEntries},
    });
    renderScreen('EventDetail', {
      params: {eventId: event.id},
      events: [event],
      user,
      responses: {getDraw: draw},
    });
    return draw;
  }

  test('follows the total of the draw stream', async () => {
    const draw = renderEventDetail(buildUser());
    await screen.findByText(/246 entries$/);

    await emitStreamEvent(`/draws/${draw.id}/stream`, {
      data: {drawId: draw.id, totalEntries: 248, status: 'open'},
    });

    expect(await screen.findByText(/248 entries$/)).toBeOnTheScreen();
  });

  test('asks a guest to sign in before entering', async () => {
    renderEventDetail(null);

    await pressControl('Enter draw');

    expect(getCurrentRoute().name).toBe('SignIn');
  });
});
