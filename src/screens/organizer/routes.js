import {EventEditorScreen} from '../editor/EventEditorScreen';
import {DashboardScreen} from './DashboardScreen';
import {EventManageScreen} from './EventManageScreen';
import {OrganizerEventsScreen} from './OrganizerEventsScreen';

export const tabScreens = {
  Dashboard: DashboardScreen,
  OrganizerEvents: OrganizerEventsScreen,
};
export const publicScreens = {};
export const memberScreens = {
  EventEditor: EventEditorScreen,
  EventManage: EventManageScreen,
};
