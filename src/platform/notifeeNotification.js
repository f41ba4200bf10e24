import {AndroidImportance, AndroidStyle} from '@notifee/react-native';
import {Platform} from 'react-native';

const {DEFAULT, HIGH} = AndroidImportance;

/** One Android channel per notification type; the channel id is the type. */
export const ANDROID_CHANNELS = [
  {id: 'new_event', name: 'New events', importance: DEFAULT},
  {id: 'draw_result', name: 'Draw results', importance: HIGH},
  {id: 'reminder', name: 'Reminders', importance: HIGH},
  {id: 'event_status', name: 'Event updates', importance: HIGH},
  {id: 'announcement', name: 'Messages from organizers', importance: HIGH},
  {id: 'moderation', name: 'Moderation decisions', importance: DEFAULT},
];

// Notifee parses title and body as HTML on Android, and as plain text on iOS.
function escapeText(text) {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/\n/g, '<br>');
}

export function toNotifeeNotification({id, type, target, refId, title, body}) {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    // Notifee rejects null data values.
    data: refId ? {type, target, refId} : {type, target},
    android: {
      channelId: type,
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
      style: {type: AndroidStyle.BIGTEXT, text: escapeText(body)},
    },
    ios: {sound: 'default'},
  };
}

export function fromNotifeeNotification({id, data}) {
  return {id, type: data.type, target: data.target, refId: data.refId ?? null};
}
