import {screen} from '@testing-library/react-native';
import {ErrorBoundary} from '../../src/components/ErrorBoundary';
import {Text} from '../../src/components/ui';
import {pressControl} from '../support/controls';
import {renderWithProviders} from '../support/renderWithProviders';

function renderBrokenScreen() {
  let isBroken = true;
  function BrokenScreen() {
    if (isBroken) {
      throw new Error('Render failed.');
    }
    return <Text>Recovered</Text>;
  }
  renderWithProviders(
    <ErrorBoundary onReset={() => (isBroken = false)}>
      <BrokenScreen />
    </ErrorBoundary>,
  );
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test('a render error shows the recovery screen', async () => {
  renderBrokenScreen();

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});

test('Start again renders the app again', async () => {
  renderBrokenScreen();

  await pressControl('Start again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
