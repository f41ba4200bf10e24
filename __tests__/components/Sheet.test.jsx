import {act, screen} from '@testing-library/react-native';
import {navigationRef} from '../../src/navigation/navigationRef';
import {pressControl} from '../support/controls';
import {renderScreen} from '../support/renderScreen';

test('a sheet closes when another screen opens', async () => {
  renderScreen('Profile');
  await pressControl('Sign out');
  await screen.findByText('Sign out?');

  await act(async () => navigationRef.navigate('Notifications'));

  expect(screen.queryByText('Sign out?')).toBeNull();
});
