import {DeleteAccountScreen} from './DeleteAccountScreen';
import {EditProfileScreen} from './EditProfileScreen';
import {HelpScreen} from './HelpScreen';
import {NotificationSettingsScreen} from './NotificationSettingsScreen';
import {PhotoEditorScreen} from './photoEditor/PhotoEditorScreen';
import {PrivacyScreen} from './PrivacyScreen';
import {ProfileCityScreen} from './ProfileCityScreen';
import {ProfileScreen} from './ProfileScreen';

export const tabScreens = {Profile: ProfileScreen};

export const publicScreens = {Help: HelpScreen};

export const memberScreens = {
  DeleteAccount: DeleteAccountScreen,
  EditProfile: EditProfileScreen,
  NotificationSettings: NotificationSettingsScreen,
  PhotoEditor: PhotoEditorScreen,
  Privacy: PrivacyScreen,
  ProfileCity: ProfileCityScreen,
};
