import {screen, userEvent} from '@testing-library/react-native';
import {createErrorResponse} from '../../../dev/server/createInMemoryServer';
import {pressControl} from '../../support/controls';
import {buildEvent, buildUser, createUuid} from '../../support/fixtures';
import {renderScreen, waitForRoute} from '../../support/renderScreen';

const VALUES = {
  title: 'Farmers’ market',
  startAt: '2027-06-13T09:00:00-05:00',
  endAt: '2027-06-13T13:00:00-05:00',
  timeZone: 'America/Chicago',
  venueName: 'Green City',
};
const EVENT = {
  ...VALUES,
  id: createUuid(),
  version: 4,
  submittedAt: new Date().toISOString(),
};
const REPORT = {
  targetType: 'review',
  content: {title: 'Late set', text: 'Buy watches', rating: 1},
  reportCount: 2,
  complaints: [{reason: 'spam'}],
  actions: ['dismiss_report', 'hide_review'],
};

function renderModeration(responses, options) {
  return renderScreen('Moderation', {
    user: buildUser({role: 'moderator'}),
    responses: {listQueuedEvents: {items: [EVENT]}, ...responses},
    ...options,
  });
}

test('counts the waiting events and reports in the tabs', async () => {
  renderModeration({getModerationSummary: {eventCount: 3, reportCount: 1}});

  expect(await screen.findByText('Events · 3')).toBeOnTheScreen();
  expect(screen.getByText('Reports · 1')).toBeOnTheScreen();
});

test('shows the old and new value of only what an edit changed', async () => {
  const approvedValues = {...VALUES, startAt: '2027-06-13T08:00:00-05:00'};
  renderModeration({listQueuedEvents: {items: [{...EVENT, approvedValues}]}});

  const changes = await screen.findAllByLabelText(/: was /);

  expect(changes).toHaveLength(1);
  expect(changes[0]).toHaveAccessibleName(/Start time.*8:00 AM, now .*9:00 AM/);
});

test('approves the listed version and empties the queue', async () => {
  const {server} = renderModeration();
  await screen.findByText(EVENT.title);
  server.setResponses({listQueuedEvents: {}});

  await pressControl(/^Approve/);

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  expect(server.getRequests('approveEvent')[0].body).toEqual({version: 4});
});

test('reloads the queue after a stale decision', async () => {
  const error = {code: 'version_conflict', message: 'This event has changed.'};
  const {server} = renderModeration({
    approveEvent: createErrorResponse(409, error),
  });
  await screen.findByText(EVENT.title);
  server.setResponses({listQueuedEvents: {items: [{...EVENT, title: 'New'}]}});

  await pressControl(/^Approve/);

  expect(await screen.findByText(error.message)).toBeOnTheScreen();
  expect(await screen.findByText('New')).toBeOnTheScreen();
});

test('refuses a rejection without a reason', async () => {
  const {server} = renderModeration();
  await pressControl(/^Reject/);

  await pressControl('Reject event');

  expect(await screen.findByText('Give a reason.')).toBeOnTheScreen();
  expect(server.getRequests('rejectEvent')).toEqual([]);
});

test('rejects with a suggested reason', async () => {
  const {server} = renderModeration();
  await pressControl(/^Reject/);
  await pressControl('Wrong pin');

  await pressControl('Reject event');

  await screen.findByText(/^Rejected/);
  expect(server.getRequests('rejectEvent')[0].body).toEqual({
    version: 4,
    reason: 'The map pin doesn’t match the venue. Please move it.',
  });
});

test('approves the version that the preview showed', async () => {
  const event = buildEvent({id: EVENT.id, status: 'submitted', version: 5});
  const {server} = renderModeration({getEvent: event});
  await pressControl(/^Preview/);
  await screen.findByText(event.description);

  await pressControl(`Approve ${event.title}`);

  await waitForRoute('Moderation');
  expect(server.getRequests('approveEvent')[0].body).toEqual({version: 5});
});

test('hides a reported review with a reason', async () => {
  const {server} = renderModeration({listOpenReports: {items: [REPORT]}});
  await pressControl('Reports', 'tab');
  await pressControl('Hide review');
  await userEvent.paste(await screen.findByLabelText('Reason'), 'An advert.');

  await pressControl('Hide review');

  await screen.findByText('Decision recorded.');
  expect(server.getRequests('decideReport')[0].body).toEqual({
    action: 'hide_review',
    reason: 'An advert.',
  });
});

test('lifts a suspension from the history', async () => {
  const decision = {
    id: createUuid(),
    action: 'suspend_user',
    targetType: 'profile',
    isReversible: true,
  };
  const {server} = renderModeration({listDecisions: {items: [decision]}});
  await pressControl('History', 'tab');
  await pressControl('Lift suspension');
  await userEvent.paste(await screen.findByLabelText('Reason'), 'A mistake.');

  await pressControl('Lift suspension');

  await screen.findByText('Decision reversed.');
  expect(server.getRequests('reverseDecision')).toMatchObject([
    {params: {id: decision.id}, body: {reason: 'A mistake.'}},
  ]);
});
