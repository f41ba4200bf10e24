import {screen, waitFor} from '@testing-library/react-native';
import {createErrorResponse} from '../../../dev/server/createInMemoryServer';
import {storeDraft} from '../../../src/services/draftStore';
import {enterText, findButton, pressControl} from '../../support/controls';
import {
  buildLocalDraft,
  buildManagedEvent,
  organizer,
  renderEventScreen,
} from '../../support/managedEvents';
import {setOnline} from '../../support/renderWithProviders';

const event = buildManagedEvent({
  status: 'published',
  title: 'Café night',
  allowedActions: ['edit', 'cancel', 'announce'],
  capacity: 2,
  joinCount: 2,
  waitlistCount: 3,
});

function renderManage(responses) {
  return renderEventScreen('EventManage', event, {
    responses: {
      listParticipants: {items: [{displayName: 'Zoë'}]},
      ...responses,
    },
  });
}

test('shows the reason for a rejection', async () => {
  renderEventScreen(
    'EventManage',
    buildManagedEvent({status: 'rejected', rejectReason: 'Add the address.'}),
  );

  expect(await screen.findByText('Add the address.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Status: Rejected')).toBeOnTheScreen();
});

test('offers only Duplicate once the event has ended', async () => {
  renderEventScreen('EventManage', {
    ...event,
    group: 'ended',
    allowedActions: [],
  });

  await findButton('Duplicate');

  for (const name of ['Edit', 'Announce', 'Share', 'Cancel event']) {
    expect(screen.queryByRole('button', {name})).toBeNull();
  }
});

test('withdraws a submission after a confirmation', async () => {
  const submitted = buildManagedEvent({
    status: 'submitted',
    allowedActions: ['withdraw'],
  });
  const draft = {
    ...submitted,
    status: 'draft',
    group: 'draft',
    allowedActions: ['submit'],
  };
  const {server} = renderEventScreen('EventManage', submitted);
  await pressControl('Withdraw from review');
  server.setResponses({withdrawEvent: draft, getManagedEvent: draft});

  await pressControl('Withdraw');

  expect(await screen.findByLabelText('Status: Draft')).toBeOnTheScreen();
});

test('does not cancel offline', async () => {
  const {server} = renderManage();
  await pressControl('Cancel event');
  await setOnline(false);

  await pressControl('Yes, cancel it');

  expect(
    await screen.findByText('Connect to change this event.'),
  ).toBeOnTheScreen();
  expect(server.getRequests('cancelEvent')).toEqual([]);
});

test('counts a check-in beside the waitlist', async () => {
  renderManage({
    checkInParticipant: {
      checkedInAt: '2035-06-15T20:05:00Z',
      checkedInCount: 1,
    },
  });

  await pressControl('Check in Zoë');

  expect(
    await screen.findByText('1 checked in · 3 on the waitlist'),
  ).toBeOnTheScreen();
  expect(await findButton(/Undo for Zoë/)).toBeOnTheScreen();
});

test.each([
  ['dropped', 'displayName\r\n'],
  ['kept', '\uFEFFdisplayName\r\n'],
])('shares a CSV with one BOM if the download %s it', async (_, csv) => {
  const {device} = renderManage({exportParticipants: csv});

  await pressControl('Export CSV');

  await waitFor(() => expect(device.shares).toHaveLength(1));
  expect(device.shares[0].text).toBe('\uFEFFdisplayName\r\n');
  expect(device.shares[0].path).toMatch(
    /cafe-night-2035-06-15-participants\.csv$/,
  );
});

test('exports people who left from the menu', async () => {
  const {server} = renderManage({exportParticipants: ''});

  await pressControl('More actions');
  await pressControl('Export CSV with people who left');

  await waitFor(() =>
    expect(server.getRequests('exportParticipants')).toMatchObject([
      {query: {includeLeft: 'true'}},
    ]),
  );
});

test('keeps an announcement that the server refuses', async () => {
  renderManage({
    createAnnouncement: createErrorResponse(429, {
      code: 'announcement_limit',
      message: 'Try again tomorrow.',
    }),
  });
  await pressControl('Announce');
  await enterText('Message', 'Doors at 7.');

  await pressControl('Send');

  expect(await screen.findByText('Try again tomorrow.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Doors at 7.');
});

test('leads back to unsaved changes', async () => {
  await storeDraft(organizer.id, buildLocalDraft(event, {title: 'Poetry'}));
  renderManage();

  await pressControl('Continue');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Poetry');
});

test('lists the people whom a raised capacity admits', async () => {
  const {server} = renderManage();
  await screen.findByText('Zoë');
  await pressControl('Edit');
  await enterText('Capacity', '3');
  server.setResponses({
    updateEvent: {...event, capacity: 3, joinCount: 3, version: 2},
    listParticipants: {items: [{displayName: 'Zoë'}, {displayName: 'Kim'}]},
  });

  await pressControl('Save changes');

  expect(await screen.findByText('Kim')).toBeOnTheScreen();
});
