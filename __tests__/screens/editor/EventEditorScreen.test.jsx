import {screen, waitFor} from '@testing-library/react-native';
import {createErrorResponse} from '../../../dev/server/createInMemoryServer';
import {loadDrafts, storeDraft} from '../../../src/services/draftStore';
import {enterText, pressControl} from '../../support/controls';
import {
  buildLocalDraft,
  buildManagedEvent,
  organizer,
  renderEventScreen,
  renderOrganizerScreen,
} from '../../support/managedEvents';
import {waitForRoute} from '../../support/renderScreen';
import {setOnline} from '../../support/renderWithProviders';

describe('a new event', () => {
  test('names each missing field on Submit and sends nothing', async () => {
    const {server} = renderOrganizerScreen('EventEditor');

    await pressControl('Submit');

    for (const message of [
      'Give your event a title.',
      'Choose a category.',
      'Choose when it starts.',
      'Name the venue.',
      'Drop a pin on the venue.',
    ]) {
      expect(await screen.findByText(message)).toBeOnTheScreen();
    }
    expect(server.getRequests('createEvent')).toEqual([]);
  });

  test('is stored on the phone as the user types', async () => {
    renderOrganizerScreen('EventEditor');

    await enterText('Title', 'Poetry');

    expect(await loadDrafts(organizer.id)).toMatchObject([
      {base: null, values: {title: 'Poetry'}},
    ]);
  });

  test('saved offline is sent when the connection returns', async () => {
    const {server} = renderOrganizerScreen('EventEditor', {
      responses: {
        createEvent: ({body}) => ({
          ...body,
          description: '',
          venueName: '',
          version: 1,
        }),
      },
    });
    await enterText('Title', 'Poetry');
    await setOnline(false);

    await pressControl('Save draft');
    await screen.findByText(/Saved on this phone/);
    await setOnline(true);

    await waitFor(async () =>
      expect(await loadDrafts(organizer.id)).toEqual([]),
    );
    expect(server.getRequests('createEvent')).toMatchObject([
      {body: {title: 'Poetry'}},
    ]);
  });

  test('is previewed as typed', async () => {
    renderOrganizerScreen('EventEditor');
    await enterText('Title', 'Poetry');

    await pressControl('Preview as a participant');

    expect(
      await screen.findByRole('heading', {name: 'Poetry'}),
    ).toBeOnTheScreen();
  });
});

describe('a draft', () => {
  const event = buildManagedEvent();

  test('opens Event manage once submitted', async () => {
    renderEventScreen('EventEditor', event, {
      responses: {
        updateEvent: event,
        submitEvent: {...event, status: 'submitted', version: 2},
      },
    });

    await pressControl('Submit');

    await waitForRoute('EventManage');
  });

  test('keeps a server error under its field while another is edited', async () => {
    const message = 'The start is in the past.';
    renderEventScreen('EventEditor', event, {
      responses: {
        updateEvent: event,
        submitEvent: createErrorResponse(422, {
          code: 'invalid_fields',
          message,
          fieldErrors: {startAt: message},
        }),
      },
    });
    await pressControl('Submit');
    await screen.findByText(message);

    await enterText('Title', 'Poetry');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('shows at once that the end is before the start', async () => {
    renderEventScreen('EventEditor', event);

    await pressControl(/^Ends/);
    await enterText('Date and time', '2035-06-15T19:00');
    await pressControl('Done');

    expect(
      await screen.findByText('The end must be after the start.'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Keep this phone’s', 'Typed here'],
    ['Use the other version', 'Typed elsewhere'],
  ])('in conflict is resolved by "%s"', async (choice, expectedTitle) => {
    await storeDraft(organizer.id, {
      ...buildLocalDraft(event, {title: 'Typed here'}),
      syncError: 'Changed.',
    });
    renderEventScreen('EventEditor', {
      ...event,
      title: 'Typed elsewhere',
      version: 2,
    });

    await pressControl(choice);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(
      expectedTitle,
    );
  });

  test('is deleted after a confirmation', async () => {
    const {server} = renderEventScreen('EventEditor', event);

    await pressControl('Delete draft');
    await pressControl('Delete');

    await screen.findByText('Event deleted.');
    expect(server.getRequests('deleteEvent')).toHaveLength(1);
  });
});

describe('a published event', () => {
  const event = buildManagedEvent({status: 'published'});

  test('saves a new description alone and without a warning', async () => {
    const {server} = renderEventScreen('EventEditor', event, {
      responses: {
        updateEvent: {...event, description: 'Bring a friend.', version: 2},
      },
    });

    await enterText('Description', 'Bring a friend.');
    await pressControl('Save changes');

    await screen.findByText('Changes saved.');
    expect(server.getRequests('updateEvent')[0].body).toEqual({
      description: 'Bring a friend.',
      version: 1,
    });
  });

  test('warns about review and its open draw before saving a new title', async () => {
    const withDraw = buildManagedEvent({
      status: 'published',
      draw: {status: 'open'},
    });
    const {server} = renderEventScreen('EventEditor', withDraw);

    await enterText('Title', 'Poetry');
    await pressControl('Save changes');

    expect(await screen.findByText(/cancelled and refunded/)).toBeOnTheScreen();
    expect(server.getRequests('updateEvent')).toEqual([]);
  });

  test('keeps edits made while it was in review, without a conflict', async () => {
    const submitted = {...event, status: 'submitted'};
    await storeDraft(
      organizer.id,
      buildLocalDraft(submitted, {title: 'Poetry'}),
    );
    renderEventScreen('EventEditor', {...event, version: 2});
    await waitFor(async () =>
      expect((await loadDrafts(organizer.id))[0].base.version).toBe(2),
    );

    await pressControl('Save changes');

    expect(
      await screen.findByText('This goes back to review'),
    ).toBeOnTheScreen();
  });

  test('removes discarded changes from the phone', async () => {
    renderEventScreen('EventEditor', event);
    await enterText('Title', 'Poetry');

    await pressControl('Discard');
    await pressControl('Discard changes');

    expect(await loadDrafts(organizer.id)).toEqual([]);
  });
});
