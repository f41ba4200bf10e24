// uuid needs this polyfill, so it is the first import.
import 'react-native-get-random-values';

import {AppRegistry, NativeModules} from 'react-native';

import App from '../App';
import {name as appName} from '../app.json';
import {createPlatform} from '../src/platform/createPlatform';
import {registerPushBackgroundHandlers} from '../src/platform/push';
import {deliverBackgroundPushes} from '../src/services/pushDelivery';
import {createDevSignIn} from './fakes/createDevSignIn';

const API_PORT = 8000;

// The API runs on the machine that serves this bundle.
const {scriptURL} = NativeModules.SourceCode.getConstants();
const apiUrl = `http://${new URL(scriptURL).hostname}:${API_PORT}`;
const {signIn, AccountChooser} = createDevSignIn(apiUrl);
const platform = createPlatform({apiUrl, signIn});

function Root() {
  return (
    <>
      <App platform={platform} />
      <AccountChooser />
    </>
  );
}

registerPushBackgroundHandlers(() => deliverBackgroundPushes(platform));
AppRegistry.registerComponent(appName, () => Root);
