import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import {AndroidDateTimePicker} from '../../src/platform/DateTimePicker/AndroidDateTimePicker';
import {IosDateTimePicker} from '../../src/platform/DateTimePicker/IosDateTimePicker';
import {renderWithProviders} from '../support/renderWithProviders';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: {open: jest.fn()},
}));

// 02:30 on this date does not exist in US time zones.
const PICKED_DATE = new Date('2027-03-14T02:30:00Z');

function buildProps() {
  return {
    title: 'Starts',
    value: '2027-03-01T19:00',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
}

test('Android confirms the wall-clock time after both dialogs', async () => {
  const props = buildProps();
  DateTimePickerAndroid.open.mockImplementation(
    ({mode, value, onValueChange}) =>
      onValueChange({}, mode === 'time' ? PICKED_DATE : value),
  );

  render(<AndroidDateTimePicker {...props} />);

  await waitFor(() =>
    expect(props.onConfirm).toHaveBeenCalledWith('2027-03-14T02:30'),
  );
});

test.each(['date', 'time'])(
  'Android cancels when the %s dialog is dismissed',
  async dismissedMode => {
    const props = buildProps();
    DateTimePickerAndroid.open.mockImplementation(dialog =>
      dialog.mode === dismissedMode
        ? dialog.onDismiss()
        : dialog.onValueChange({}, PICKED_DATE),
    );

    render(<AndroidDateTimePicker {...props} />);

    await waitFor(() => expect(props.onCancel).toHaveBeenCalled());
    expect(props.onConfirm).not.toHaveBeenCalled();
  },
);

test('iOS confirms the wall-clock time on Done', async () => {
  const props = buildProps();
  renderWithProviders(<IosDateTimePicker {...props} />);

  const picker = await screen.findByLabelText('Starts');
  fireEvent(picker, 'valueChange', {}, PICKED_DATE);
  await userEvent.press(screen.getByRole('button', {name: 'Done'}));

  expect(props.onConfirm).toHaveBeenCalledWith('2027-03-14T02:30');
});
