import {screen, waitFor} from '@testing-library/react-native';
import {createErrorResponse} from '../../../dev/server/createInMemoryServer';
import {enterText, pressControl} from '../../support/controls';
import {buildUser} from '../../support/fixtures';
import {getCurrentRoute, renderScreen} from '../../support/renderScreen';

test('saves the trimmed fields and leaves without a question', async () => {
  const user = buildUser({role: 'organizer', city: 'Chicago', categories: []});
  const {server} = renderScreen('EditProfile', {
    user,
    responses: {updateCurrentUser: user},
  });

  await enterText('Name', ' Zoë Kim ');
  await enterText('Bio', ' ');
  await enterText('Instagram', '@zoe');
  await pressControl('Music', 'checkbox');
  await pressControl('Save');

  await waitFor(() => expect(getCurrentRoute().name).not.toBe('EditProfile'));
  expect(server.getRequests('updateCurrentUser')[0].body).toEqual({
    displayName: 'Zoë Kim',
    bio: null,
    city: 'Chicago',
    categories: ['music'],
    socialLinks: [{kind: 'instagram', url: 'https://instagram.com/zoe'}],
  });
});

test('hides the link fields from a participant', async () => {
  renderScreen('EditProfile');

  await screen.findByLabelText('Name');

  expect(screen.queryByLabelText('Instagram')).toBeNull();
});

test('refuses an empty name without a request', async () => {
  const {server} = renderScreen('EditProfile');

  await enterText('Name', ' ');
  await pressControl('Save');

  expect(await screen.findByText('Enter your name.')).toBeVisible();
  expect(screen.getByText('Name: Enter your name.')).toBeOnTheScreen();
  expect(server.getRequests('updateCurrentUser')).toEqual([]);
});

test('shows a server field error and keeps the typed text', async () => {
  const fieldErrors = {bio: 'Remove the unsupported character.'};
  renderScreen('EditProfile', {
    responses: {updateCurrentUser: createErrorResponse(422, {fieldErrors})},
  });

  await enterText('Bio', 'Typed text');
  await pressControl('Save');

  expect(await screen.findByText(fieldErrors.bio)).toBeVisible();
  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Typed text');
});

test('asks before discarding changes', async () => {
  renderScreen('EditProfile');

  await enterText('Bio', 'Typed text');
  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
  expect(getCurrentRoute().name).toBe('EditProfile');
});
