import {act, screen} from '@testing-library/react-native';
import {PENDING_RESPONSE} from '../../dev/server/createInMemoryServer';
import {ScreenScrollView} from '../../src/components/ui';
import {renderWithProviders, setOnline} from '../support/renderWithProviders';

function getRefreshProps() {
  return screen.getByTestId('body').props.refreshControl.props;
}

test('the spinner stops when the connection is lost during a refresh', async () => {
  renderWithProviders(
    <ScreenScrollView testID="body" onRefresh={() => PENDING_RESPONSE} />,
  );
  await screen.findByTestId('body');
  act(() => {
    getRefreshProps().onRefresh();
  });
  expect(getRefreshProps().refreshing).toBe(true);

  await setOnline(false);

  expect(getRefreshProps().refreshing).toBe(false);
});
