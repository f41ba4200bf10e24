import {trigger} from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
};

export const haptics = {
  trigger: type => trigger(FEEDBACK_TYPES[type]),
};
