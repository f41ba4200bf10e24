import {screen} from '@testing-library/react-native';
import {pressControl} from '../../support/controls';
import {renderScreen} from '../../support/renderScreen';

const PAGE = {items: [{displayName: 'Clay House'}]};

test('unfollowing removes the organizer from Following', async () => {
  const {server} = renderScreen('Favorites', {
    params: {segment: 'following'},
    responses: {listFollowedOrganizers: PAGE},
  });
  await screen.findByText('Clay House');
  server.setResponses({listFollowedOrganizers: {}});

  await pressControl('Following Clay House');

  expect(await screen.findByText('Not following anyone yet')).toBeOnTheScreen();
  expect(server.getRequests('unfollowOrganizer')).toHaveLength(1);
});

test('unblocking removes the account from the blocked list', async () => {
  const {server} = renderScreen('BlockedUsers', {
    responses: {listBlockedUsers: PAGE},
  });
  await screen.findByText('Clay House');
  server.setResponses({listBlockedUsers: {}});

  await pressControl('Unblock Clay House');

  expect(await screen.findByText('No one is blocked')).toBeOnTheScreen();
});
