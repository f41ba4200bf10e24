import {ModerationPreviewScreen} from '../moderation/ModerationPreviewScreen';
import {ModerationScreen} from '../moderation/ModerationScreen';
import {NotificationsScreen} from '../notifications/NotificationsScreen';
import {BlockedUsersScreen} from './BlockedUsersScreen';
import {OrganizerProfileScreen} from './OrganizerProfileScreen';
import {ReviewsScreen} from './ReviewsScreen';
import {WriteReviewScreen} from './WriteReviewScreen';

export const tabScreens = {};

export const publicScreens = {
  OrganizerProfile: OrganizerProfileScreen,
  Reviews: ReviewsScreen,
};

export const memberScreens = {
  BlockedUsers: BlockedUsersScreen,
  Moderation: ModerationScreen,
  ModerationPreview: ModerationPreviewScreen,
  Notifications: NotificationsScreen,
  WriteReview: WriteReviewScreen,
};
