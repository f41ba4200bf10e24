import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {
  ListCard,
  ListRow,
  RefreshStatus,
  Screen,
  ScreenScrollView,
} from '../../components/ui';
import {currentUserQueryOptions} from '../../context/AuthContext';
import {AppearanceRow} from './AppearanceRow';
import {ProfileHeader} from './ProfileHeader';
import {RoleCard} from './RoleCard';
import {SignOutRow} from './SignOutRow';

export function MemberProfile({user}) {
  const navigation = useNavigation();
  const userQuery = useQuery(currentUserQueryOptions);

  return (
    <Screen>
      <ProfileHeader user={user} />
      <ScreenScrollView onRefresh={userQuery.refetch}>
        <RefreshStatus query={userQuery} />
        <RoleCard role={user.role} />
        <ListCard>
          <ListRow
            icon="person-outline"
            title="Edit profile"
            onPress={() => navigation.navigate('EditProfile')}
          />
          {user.role === 'organizer' && (
            <ListRow
              icon="eye-outline"
              title="View public profile"
              onPress={() =>
                navigation.navigate('OrganizerProfile', {organizerId: user.id})
              }
            />
          )}
          <ListRow
            icon="notifications-outline"
            title="Notifications"
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <ListRow
            icon="location-outline"
            title="City"
            value={user.city ?? 'Add'}
            onPress={() => navigation.navigate('ProfileCity')}
          />
          <AppearanceRow />
        </ListCard>
        <ListCard>
          <ListRow
            icon="shield-checkmark-outline"
            title="Privacy and your data"
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon="help-circle-outline"
            title="Help and terms"
            onPress={() => navigation.navigate('Help')}
          />
          <SignOutRow userId={user.id} />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}
