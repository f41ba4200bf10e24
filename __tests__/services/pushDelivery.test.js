import {createFakeDevice} from '../../dev/fakes/createFakeDevice';
import {createFakePlatform} from '../../dev/fakes/createFakePlatform';
import {createScriptedPush} from '../../dev/fakes/scriptedPush';
import {apiClient} from '../../src/services/apiClient';
import {
  deliverBackgroundPushes,
  deliverPush,
} from '../../src/services/pushDelivery';
import {buildFixture, getTimeFromNow} from '../support/fixtures';
import {startServer} from '../support/renderWithProviders';

const TOKENS = {accessToken: 'access-token', refreshToken: 'refresh-token'};

/** Runs a fetch in a process in which no app has configured the API client. */
async function runBackgroundFetch(tokens = TOKENS) {
  const push = createScriptedPush();
  const device = createFakeDevice({tokens});
  apiClient.defaults.baseURL = undefined;
  await deliverBackgroundPushes(createFakePlatform({device, push}));
  return push;
}

test('a background fetch displays and acknowledges due pushes', async () => {
  const notification = buildFixture('NotificationResponse');
  const server = startServer({listDuePushes: {items: [notification]}});

  const push = await runBackgroundFetch();

  expect(push.state.displayed).toEqual([notification]);
  expect(server.getRequests('acknowledgePush')).toHaveLength(1);
});

test('a background fetch updates the reminders and the badge', async () => {
  startServer({
    listParticipations: {items: [{reminderTimes: [getTimeFromNow(2)]}]},
    getUnreadCount: {unreadCount: 3},
  });

  const push = await runBackgroundFetch();

  expect(push.state.reminders).toHaveLength(1);
  expect(push.state.badgeCount).toBe(3);
});

test('a background fetch sends no request when signed out', async () => {
  const server = startServer();

  await runBackgroundFetch(null);

  expect(server.getRequests('listDuePushes')).toEqual([]);
});

test('a push that failed to display stays unacknowledged', async () => {
  const server = startServer();
  const push = {display: jest.fn().mockRejectedValue(new Error('No channel'))};

  await expect(
    deliverPush(push, buildFixture('NotificationResponse')),
  ).rejects.toThrow('No channel');

  expect(server.getRequests('acknowledgePush')).toEqual([]);
});
