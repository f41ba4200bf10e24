import {screen} from '@testing-library/react-native';
import {
  NETWORK_ERROR,
  PENDING_RESPONSE,
} from '../../../dev/server/createInMemoryServer';
import {findButton, pressControl} from '../../support/controls';
import {
  buildManagedEvent,
  renderEventScreen,
} from '../../support/managedEvents';

const PICKED_IMAGE = {
  uri: 'file:///photo.jpg',
  width: 400,
  height: 300,
  file: {uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg'},
};

function renderEditor(images, responses) {
  const event = buildManagedEvent({images, imageThumbnailUrls: images});
  return renderEventScreen('EventEditor', event, {
    device: {pickedImages: [PICKED_IMAGE, PICKED_IMAGE]},
    responses,
  });
}

async function addPhoto(source) {
  await pressControl('Add a photo');
  await pressControl(source);
}

test('saves the order chosen in the image menu', async () => {
  const {server} = renderEditor(['a', 'b', 'c']);

  await pressControl('Image 3');
  await pressControl('Make it the cover');
  await pressControl('Save draft');

  expect(server.getRequests('updateEvent')[0].body.images).toEqual([
    'c',
    'a',
    'b',
  ]);
});

test('uploads every picked photo', async () => {
  renderEditor([]);

  await addPhoto('Choose from library');

  expect(await findButton('Image 2')).toBeOnTheScreen();
});

test('offers no more images after the fifth', async () => {
  renderEditor(['a', 'b', 'c', 'd']);

  await addPhoto('Choose from library');

  await findButton('Image 5');
  expect(screen.getByText('Cover images · 5 of 5')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Add a poster'})).toBeNull();
});

test('retries a failed upload', async () => {
  const {server} = renderEditor(['a'], {uploadMedia: NETWORK_ERROR});
  await addPhoto('Take a photo');
  await screen.findByText(/can’t reach Hereabouts/);

  server.setResponses({uploadMedia: {}});
  await pressControl('Retry');

  expect(await findButton('Image 2')).toBeOnTheScreen();
});

test('does not save while a photo is uploading', async () => {
  const {server} = renderEditor([], {uploadMedia: PENDING_RESPONSE});
  await addPhoto('Take a photo');
  await findButton('Cancel upload');

  await pressControl('Submit');

  expect(await screen.findByText(/Wait for your photos/)).toBeOnTheScreen();
  expect(server.getRequests('updateEvent')).toEqual([]);
});
