import {getInstallationId} from '../../src/services/installationId';
import {subscribeToPushes} from '../../src/services/pushDelivery';
import {showPushBanner} from './pushBanner';
import {createScriptedPush} from './scriptedPush';

/** The preview's PushService: the real stream, shown as an in-page banner. */
export function createPreviewPush() {
  const scriptedPush = createScriptedPush();

  return {
    ...scriptedPush,
    register: getInstallationId,
    onMessage: subscribeToPushes,
    display: async notification =>
      showPushBanner(notification, () => scriptedPush.emitPress(notification)),
  };
}
