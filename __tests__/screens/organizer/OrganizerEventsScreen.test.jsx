import {screen} from '@testing-library/react-native';
import {NETWORK_ERROR} from '../../../dev/server/createInMemoryServer';
import {storeDraft} from '../../../src/services/draftStore';
import {pressControl} from '../../support/controls';
import {
  buildLocalDraft,
  buildManagedEvent,
  organizer,
  renderOrganizerScreen,
} from '../../support/managedEvents';
import {getCurrentRoute} from '../../support/renderScreen';

function renderEvents(items, responses) {
  return renderOrganizerScreen('OrganizerEvents', {
    responses: {listOwnEvents: {items}, ...responses},
  });
}

test('groups events under one heading for each status', async () => {
  renderEvents([
    buildManagedEvent({status: 'rejected', rejectReason: 'Add the address.'}),
    buildManagedEvent({status: 'published'}),
    buildManagedEvent({status: 'published'}),
  ]);

  await screen.findByText('Add the address.');

  expect(
    screen.getByRole('heading', {name: 'Needs changes'}),
  ).toBeOnTheScreen();
  expect(screen.getAllByRole('heading', {name: 'Published'})).toHaveLength(1);
});

test.each([
  ['draft', 'EventEditor'],
  ['submitted', 'EventManage'],
])('opens a %s event in %s', async (status, expectedRoute) => {
  renderEvents([buildManagedEvent({status})]);

  await pressControl(/^Open mic/);

  expect(getCurrentRoute().name).toBe(expectedRoute);
});

test('lists an unsynced draft once, with its local title', async () => {
  const event = buildManagedEvent();
  await storeDraft(organizer.id, buildLocalDraft(event, {title: 'Poetry'}));
  renderEvents([event, buildManagedEvent({title: 'Late set'})], {
    updateEvent: NETWORK_ERROR,
  });

  await screen.findByText('Late set');

  expect(screen.getByText('Poetry')).toBeOnTheScreen();
  expect(screen.queryByText('Open mic')).toBeNull();
});
