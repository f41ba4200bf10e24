import {Platform} from 'react-native';

import {AndroidDateTimePicker} from './AndroidDateTimePicker';
import {IosDateTimePicker} from './IosDateTimePicker';

/**
 * A modal picker that is open while mounted. Props: `title`, `value` (a
 * wall-clock 'YYYY-MM-DDTHH:mm'), `onConfirm(value)` and `onCancel()`.
 */
export const DateTimePicker =
  Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;
