import {AppRegistry} from 'react-native';

import App from '../../App';
import {navigationRef} from '../../src/navigation/navigationRef';
import {createFakePlatform} from '../fakes/createFakePlatform';
import FakeOverlays from '../fakes/FakeOverlays';

const platform = createFakePlatform(window.previewOptions);

// Browser tests open screens and inspect the fakes through this object.
window.preview = {navigationRef, platform};

function Preview() {
  return (
    <>
      <App platform={platform} />
      <FakeOverlays />
    </>
  );
}

AppRegistry.registerComponent('Hereabouts', () => Preview);
AppRegistry.runApplication('Hereabouts', {
  rootTag: document.getElementById('root'),
});
