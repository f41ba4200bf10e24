import {
  Header,
  ListCard,
  ListRow,
  OfflineBanner,
  Screen,
  ScreenScrollView,
} from '../../components/ui';
import {WebPageRow} from '../../components/WebPageRow';
import {useAuth} from '../../context/AuthContext';
import {PROVIDER_NAMES} from '../../data/providerNames';
import {DownloadDataRow} from './DownloadDataRow';
import {Footnote} from './Footnote';

export function PrivacyScreen({navigation}) {
  const {user} = useAuth();

  return (
    <Screen>
      <Header title="Privacy and your data" onBack={navigation.goBack} />
      <ScreenScrollView>
        <OfflineBanner />
        <ListCard>
          <ListRow
            icon={`logo-${user.authProvider}`}
            title={`Signed in with ${PROVIDER_NAMES[user.authProvider]}`}
            subtitle={user.email}
          />
        </ListCard>
        <Footnote>
          Nobody else sees your email or your location. We keep only your last
          position, rounded to about 1 km.
        </Footnote>
        <ListCard>
          <ListRow
            icon="ban-outline"
            title="Blocked accounts"
            onPress={() => navigation.navigate('BlockedUsers')}
          />
          <DownloadDataRow />
          <WebPageRow
            icon="document-text-outline"
            title="Privacy Policy"
            path="/privacy"
          />
        </ListCard>
        <ListCard>
          <ListRow
            icon="trash-outline"
            title="Delete my account"
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}
