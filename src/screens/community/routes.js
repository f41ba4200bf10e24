import {NotificationsScreen} from '../notifications/NotificationsScreen';
import {BlockedUsersScreen} from './BlockedUsersScreen';
import {ReviewsScreen} from './ReviewsScreen';
import {WriteReviewScreen} from './WriteReviewScreen';

export const tabScreens = {};
export const publicScreens = {Reviews: ReviewsScreen};
export const memberScreens = {
  BlockedUsers: BlockedUsersScreen,
  Notifications: NotificationsScreen,
  WriteReview: WriteReviewScreen,
};
