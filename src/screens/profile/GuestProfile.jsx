import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {
  Button,
  Card,
  Header,
  Illustration,
  ListCard,
  ListRow,
  Screen,
  ScreenScrollView,
  Text,
} from '../../components/ui';
import {useRequireSignIn} from '../../hooks/useRequireSignIn';
import {spacing} from '../../theme';
import {AppearanceRow} from './AppearanceRow';

export function GuestProfile() {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();

  return (
    <Screen>
      <Header title="Profile" />
      <ScreenScrollView>
        <Card style={styles.prompt}>
          <Illustration
            name="wavingHand"
            size={72}
            style={styles.illustration}
          />
          <Text role="heading" variant="title" isCentered>
            Make it yours
          </Text>
          <Text color="textSecondary" isCentered>
            Sign in to save events, follow organizers, earn coins and publish
            your own.
          </Text>
          <Button
            label="Sign in"
            onPress={() => requireSignIn()}
            style={styles.button}
          />
        </Card>
        <ListCard>
          <AppearanceRow />
          <ListRow
            icon="help-circle-outline"
            title="Help and terms"
            onPress={() => navigation.navigate('Help')}
          />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: {gap: spacing.sm, padding: spacing.xl},
  illustration: {alignSelf: 'center', marginBottom: spacing.xs},
  button: {marginTop: spacing.sm},
});
