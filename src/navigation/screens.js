import {BlockedUsersScreen} from '../screens/community/BlockedUsersScreen';
import {OrganizerProfileScreen} from '../screens/community/OrganizerProfileScreen';
import {ReviewsScreen} from '../screens/community/ReviewsScreen';
import {WriteReviewScreen} from '../screens/community/WriteReviewScreen';
import {DiscoverScreen} from '../screens/discover/DiscoverScreen';
import {CheckDrawScreen} from '../screens/draws/CheckDrawScreen';
import {DrawManageScreen} from '../screens/draws/DrawManageScreen';
import {DrawSetupScreen} from '../screens/draws/DrawSetupScreen';
import {EnterDrawScreen} from '../screens/draws/EnterDrawScreen';
import {PrizeCodeScreen} from '../screens/draws/PrizeCodeScreen';
import {EventEditorScreen} from '../screens/editor/EventEditorScreen';
import {EventDetailScreen} from '../screens/event/EventDetailScreen';
import {FavoritesScreen} from '../screens/favorites/FavoritesScreen';
import {CityPickerScreen} from '../screens/location/CityPickerScreen';
import {MapScreen} from '../screens/map/MapScreen';
import {ModerationPreviewScreen} from '../screens/moderation/ModerationPreviewScreen';
import {ModerationScreen} from '../screens/moderation/ModerationScreen';
import {NotificationsScreen} from '../screens/notifications/NotificationsScreen';
import {DashboardScreen} from '../screens/organizer/DashboardScreen';
import {EventManageScreen} from '../screens/organizer/EventManageScreen';
import {OrganizerEventsScreen} from '../screens/organizer/OrganizerEventsScreen';
import {DeleteAccountScreen} from '../screens/profile/DeleteAccountScreen';
import {EditProfileScreen} from '../screens/profile/EditProfileScreen';
import {HelpScreen} from '../screens/profile/HelpScreen';
import {NotificationSettingsScreen} from '../screens/profile/NotificationSettingsScreen';
import {PhotoEditorScreen} from '../screens/profile/photoEditor/PhotoEditorScreen';
import {PrivacyScreen} from '../screens/profile/PrivacyScreen';
import {ProfileCityScreen} from '../screens/profile/ProfileCityScreen';
import {ProfileScreen} from '../screens/profile/ProfileScreen';
import {CoinHistoryScreen} from '../screens/rewards/CoinHistoryScreen';
import {EarnCoinsScreen} from '../screens/rewards/EarnCoinsScreen';
import {RewardsScreen} from '../screens/rewards/RewardsScreen';
import {SearchScreen} from '../screens/search/SearchScreen';

export const tabScreens = {
  Dashboard: DashboardScreen,
  Discover: DiscoverScreen,
  Favorites: FavoritesScreen,
  Map: MapScreen,
  OrganizerEvents: OrganizerEventsScreen,
  Profile: ProfileScreen,
  Rewards: RewardsScreen,
};

/** Stack screens that guests can open too. */
export const publicScreens = {
  CheckDraw: CheckDrawScreen,
  CityPicker: CityPickerScreen,
  EventDetail: EventDetailScreen,
  Help: HelpScreen,
  OrganizerProfile: OrganizerProfileScreen,
  Reviews: ReviewsScreen,
  Search: SearchScreen,
};

/** Stack screens that exist only while signed in, so `user` is never null. */
export const memberScreens = {
  BlockedUsers: BlockedUsersScreen,
  CoinHistory: CoinHistoryScreen,
  DeleteAccount: DeleteAccountScreen,
  DrawManage: DrawManageScreen,
  DrawSetup: DrawSetupScreen,
  EarnCoins: EarnCoinsScreen,
  EditProfile: EditProfileScreen,
  EnterDraw: EnterDrawScreen,
  EventEditor: EventEditorScreen,
  EventManage: EventManageScreen,
  Moderation: ModerationScreen,
  ModerationPreview: ModerationPreviewScreen,
  NotificationSettings: NotificationSettingsScreen,
  Notifications: NotificationsScreen,
  PhotoEditor: PhotoEditorScreen,
  Privacy: PrivacyScreen,
  PrizeCode: PrizeCodeScreen,
  ProfileCity: ProfileCityScreen,
  WriteReview: WriteReviewScreen,
};
