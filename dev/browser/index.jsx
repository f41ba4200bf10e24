import {AppRegistry} from 'react-native';

import App from '../../App';
import {navigationRef} from '../../src/navigation/navigationRef';
import {createBrowserPlatform} from '../fakes/browser/createBrowserPlatform';
import {createDevSignIn} from '../fakes/createDevSignIn';
import {createPreviewPush} from '../fakes/previewPush';

const {apiUrl} = window;
const {signIn, AccountChooser} = createDevSignIn(apiUrl);
const push = createPreviewPush();
const platform = createBrowserPlatform({apiUrl, signIn, push});

// Browser tests open screens through this reference.
window.navigationRef = navigationRef;

function Preview() {
  return (
    <>
      <App platform={platform} />
      <AccountChooser />
    </>
  );
}

AppRegistry.registerComponent('Hereabouts', () => Preview);
AppRegistry.runApplication('Hereabouts', {
  rootTag: document.getElementById('root'),
});
