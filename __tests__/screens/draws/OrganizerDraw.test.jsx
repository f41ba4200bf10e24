import {screen, waitFor} from '@testing-library/react-native';
import {createErrorResponse} from '../../../dev/server/createInMemoryServer';
import {enterText, pressControl} from '../../support/controls';
import {buildDraw} from '../../support/drawFixtures';
import {buildFixture, buildUser, getTimeFromNow} from '../../support/fixtures';
import {getCurrentRoute, renderScreen} from '../../support/renderScreen';

const user = buildUser({role: 'organizer'});

function buildManagedDraw(overrides) {
  return buildDraw({
    redemption: {instructions: 'Ask at the bar.'},
    management: {},
    ...overrides,
  });
}

describe('Draw setup', () => {
  function renderSetup({draw = null, response = buildManagedDraw()} = {}) {
    const event = buildFixture('ManagedEvent', {
      startAt: '2100-06-11T21:00:00-05:00',
      endAt: '2100-06-11T23:30:00-05:00',
      timeZone: 'America/Chicago',
      draw: draw && {id: draw.id},
    });
    return renderScreen('DrawSetup', {
      params: {eventId: event.id},
      user,
      responses: {
        getManagedEvent: event,
        getDraw: draw ?? {},
        saveDraw: response,
      },
    });
  }

  async function fillRequiredFields() {
    await enterText('Prize', 'Dinner for two');
    await enterText('How the winner collects', 'Ask at the bar.');
  }

  test('saves the terms with the event start as a wall-clock closing time', async () => {
    const {server} = renderSetup();
    await fillRequiredFields();
    await enterText('Coins per entry', ' 25 ');

    await pressControl('Save draw');

    await waitFor(() => expect(getCurrentRoute().name).not.toBe('DrawSetup'));
    expect(server.getRequests('saveDraw')[0].body).toEqual({
      prize: 'Dinner for two',
      prizeImage: null,
      entryCost: 25,
      maxEntriesPerUser: 5,
      closesAt: '2100-06-11T21:00:00',
      redemptionInstructions: 'Ask at the bar.',
    });
  });

  test('starts from the terms of an existing draw', async () => {
    renderSetup({draw: buildManagedDraw({entryCost: 40})});

    expect(await screen.findByDisplayValue('40')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Ask at the bar.')).toBeOnTheScreen();
  });

  test.each(['0', '2.5', '1001', ''])(
    'refuses the entry cost "%s" without a request',
    async entryCost => {
      const {server} = renderSetup();
      await fillRequiredFields();
      await enterText('Coins per entry', entryCost);

      await pressControl('Save draw');

      expect(await screen.findByText(/from 1 to 1,000/)).toBeOnTheScreen();
      expect(server.getRequests('saveDraw')).toHaveLength(0);
    },
  );

  test('shows a field error from the server and keeps the typed text', async () => {
    const closesAt = 'The draw must close by the end of the event.';
    renderSetup({
      response: createErrorResponse(422, {
        code: 'invalid_fields',
        message: 'Some fields need attention.',
        fieldErrors: {closesAt},
      }),
    });
    await fillRequiredFields();

    await pressControl('Save draw');

    expect(await screen.findByText(closesAt)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Dinner for two')).toBeOnTheScreen();
  });

  test('asks before discarding typed text', async () => {
    renderSetup();
    await fillRequiredFields();

    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the organizer’s draw view', () => {
  const drawnDraw = buildManagedDraw({
    status: 'drawn',
    winningNumber: 96,
    management: {winnerName: 'Zoë Lindqvist'},
  });

  function renderDraw(draw, responses) {
    return renderScreen('DrawManage', {
      params: {drawId: draw.id},
      user,
      responses: {getDraw: draw, ...responses},
    });
  }

  test('offers no editing once people have entered', async () => {
    renderDraw(buildManagedDraw());

    expect(await screen.findByText(/terms are fixed/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Edit'})).toBeNull();
  });

  test('removes a draw without entries after confirmation', async () => {
    const {server} = renderDraw(
      buildManagedDraw({totalEntries: 0, management: {isEditable: true}}),
    );

    await pressControl('Remove draw');
    await pressControl('Remove');

    expect(await screen.findByText('Draw removed.')).toBeOnTheScreen();
    expect(server.getRequests('deleteDraw')).toHaveLength(1);
  });

  test('marks the prize collected after the winner’s code', async () => {
    const {server} = renderDraw(drawnDraw);
    await enterText('Winner’s prize code', 'k7qm 4xpd');
    const redemption = {...drawnDraw.redemption, redeemedAt: getTimeFromNow(0)};
    const redeemedDraw = {...drawnDraw, redemption};
    server.setResponses({redeemPrize: redeemedDraw, getDraw: redeemedDraw});

    await pressControl('Confirm code');

    expect(await screen.findByText(/^Prize collected/)).toBeOnTheScreen();
  });

  test('shows a wrong code as an error under its field', async () => {
    const code = 'That isn’t the winner’s code.';
    const error = {code: 'invalid_fields', message: code, fieldErrors: {code}};
    renderDraw(drawnDraw, {redeemPrize: createErrorResponse(422, error)});
    await enterText('Winner’s prize code', '0000-0000');

    await pressControl('Confirm code');

    expect(await screen.findByText(code)).toBeOnTheScreen();
  });
});
