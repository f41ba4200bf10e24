// uuid needs this polyfill, so it is the first import.
import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';
import Config from 'react-native-config';

import App from './App';
import {name as appName} from './app.json';
import {createPlatform} from './src/platform/createPlatform';
import {registerPushBackgroundHandlers} from './src/platform/push';
import {signIn} from './src/platform/signIn';
import {deliverBackgroundPushes} from './src/services/pushDelivery';

const platform = createPlatform({
  apiUrl: `https://${Config.SERVER_HOST}`,
  signIn,
});

function Root() {
  return <App platform={platform} />;
}

registerPushBackgroundHandlers(() => deliverBackgroundPushes(platform));
AppRegistry.registerComponent(appName, () => Root);
