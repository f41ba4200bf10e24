import {
  Header,
  ListCard,
  ListRow,
  Notice,
  OfflineBanner,
  Screen,
  ScreenScrollView,
} from '../../components/ui';
import {useNotificationPreferences} from '../../hooks/useNotificationPreferences';
import {usePushPermission} from '../../hooks/useNotifications';
import {Footnote} from './Footnote';
import {SwitchRow} from './SwitchRow';

const PREFERENCE_ROWS = {
  newEvents: {
    icon: 'megaphone-outline',
    title: 'New events',
    subtitle: 'From organizers you follow. Up to 3 a day, then one summary.',
  },
  draws: {
    icon: 'gift-outline',
    title: 'Prize draws',
    subtitle: 'Results and refunds for your entries.',
  },
  reminders: {
    icon: 'alarm-outline',
    title: 'Reminders',
    subtitle: 'The day before an event you joined, and 2 hours before.',
  },
};

export function NotificationSettingsScreen({navigation}) {
  const {preferences, setPreference} = useNotificationPreferences();
  const {isDenied, enablePush} = usePushPermission();

  return (
    <Screen>
      <Header title="Notifications" onBack={navigation.goBack} />
      <ScreenScrollView>
        <OfflineBanner />
        {isDenied && (
          <Notice
            icon="notifications-off-outline"
            message="Notifications are off for Hereabouts on this phone."
            action={{label: 'Turn on', onPress: enablePush}}
          />
        )}
        <ListCard>
          {Object.entries(PREFERENCE_ROWS).map(([name, rowProps]) => (
            <SwitchRow
              key={name}
              isOn={preferences[name]}
              onChange={isOn => setPreference(name, isOn)}
              {...rowProps}
            />
          ))}
        </ListCard>
        <Footnote>
          Changes, cancellations and messages about your events are always sent.
        </Footnote>
        <ListCard>
          <ListRow
            icon="file-tray-outline"
            title="All notifications"
            subtitle="Includes the kinds that you turn off."
            onPress={() => navigation.navigate('Notifications')}
          />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}
