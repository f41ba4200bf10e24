import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {
  createErrorResponse,
  NETWORK_ERROR,
} from '../../../dev/server/createInMemoryServer';
import {findButton, pressControl} from '../../support/controls';
import {buildUser} from '../../support/fixtures';
import {getCurrentRoute, renderScreen} from '../../support/renderScreen';

const IMAGE = {
  uri: 'file:///photo.jpg',
  width: 400,
  height: 300,
  file: 'bytes',
};
const MEDIA = {url: 'https://example.com/new.jpg'};

async function renderAndSave(responses) {
  const view = renderScreen('PhotoEditor', {
    params: {image: IMAGE},
    responses: {
      uploadMedia: MEDIA,
      updateCurrentUser: buildUser(),
      ...responses,
    },
  });
  await pressControl('Save');
  return view;
}

function waitUntilClosed() {
  return waitFor(() => expect(getCurrentRoute().name).not.toBe('PhotoEditor'));
}

test('Save makes the upload the profile photo', async () => {
  const {server} = await renderAndSave();

  await waitUntilClosed();

  expect(server.getRequests('updateCurrentUser')[0].body).toEqual({
    photoUrl: MEDIA.url,
  });
});

test('a failed upload keeps the old photo', async () => {
  const {server} = await renderAndSave({uploadMedia: NETWORK_ERROR});

  expect(await screen.findByText('Your photo wasn’t changed')).toBeVisible();
  expect(server.getRequests('updateCurrentUser')).toEqual([]);
});

test.each(['uploadMedia', 'updateCurrentUser'])(
  'Retry recovers from a failure of %s',
  async operationId => {
    const {server} = await renderAndSave({
      [operationId]: createErrorResponse(503),
    });
    const retryButton = await findButton('Retry');
    server.setResponses({uploadMedia: MEDIA, updateCurrentUser: buildUser()});

    await userEvent.press(retryButton);

    await waitUntilClosed();
    expect(screen.getByText('Photo updated.')).toBeOnTheScreen();
  },
);

test('a refused file shows the cause and no Retry', async () => {
  const message = 'That image is damaged.';
  await renderAndSave({uploadMedia: createErrorResponse(422, {message})});

  expect(await screen.findByText(message)).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Retry'})).toBeNull();
});
