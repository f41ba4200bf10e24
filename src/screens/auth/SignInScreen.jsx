import {useMutation} from '@tanstack/react-query';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  Button,
  HeaderPattern,
  Logo,
  Notice,
  Row,
  Screen,
  Text,
} from '../../components/ui';
import {useAuth} from '../../context/AuthContext';
import {usePreference} from '../../context/PreferencesContext';
import {useTheme} from '../../context/ThemeContext';
import {PROVIDER_NAMES} from '../../data/providerNames';
import {useBarOffset} from '../../hooks/useBottomInset';
import {ApiError} from '../../services/ApiError';
import {radii, spacing} from '../../theme';
import {LegalLinks} from './LegalLinks';
import {PosterFan} from './PosterFan';
import {ProviderButton} from './ProviderButton';

const PROVIDERS = Object.entries(PROVIDER_NAMES).map(([id, name]) => ({
  id,
  name,
}));

function getFailureMessage(error, provider) {
  return error instanceof ApiError
    ? error.message
    : `We couldn’t reach ${provider.name}. Check your connection and try again.`;
}

/** The navigator removes this screen once the user is signed in. */
export function SignInScreen({navigation}) {
  const {colors, isDark} = useTheme();
  // The dark surface is too close to the header's navy to read as a sheet.
  const sheetColor = isDark ? colors.background : colors.surface;
  const {top} = useSafeAreaInsets();
  const barOffset = useBarOffset();
  const {signIn} = useAuth();
  const [isGuest, setIsGuest] = usePreference('isGuest', false);
  const attempt = useMutation({mutationFn: provider => signIn(provider.id)});

  return (
    <Screen background="header">
      <HeaderPattern />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <Row
          gap={spacing.sm}
          style={[styles.brand, {marginTop: top + spacing.md}]}>
          <Logo size={38} />
          <Text
            variant="display"
            color="headerText"
            maxFontSizeMultiplier={1.2}>
            Hereabouts
          </Text>
        </Row>
        <PosterFan />
        <View
          style={[
            styles.sheet,
            {
              backgroundColor: sheetColor,
              paddingBottom: barOffset - spacing.sm,
            },
          ]}>
          <Text
            role="heading"
            variant="display"
            isCentered
            style={styles.title}>
            {isGuest
              ? 'Sign in to save,\njoin and win'
              : 'Something good is\non near you'}
          </Text>
          {attempt.isError && (
            <Notice
              tone="danger"
              message={getFailureMessage(attempt.error, attempt.variables)}
              action={{
                label: 'Retry',
                onPress: () => attempt.mutate(attempt.variables),
              }}
            />
          )}
          {PROVIDERS.map(provider => (
            <ProviderButton
              key={provider.id}
              provider={provider}
              isPending={attempt.isPending && attempt.variables === provider}
              disabled={attempt.isPending}
              onPress={() => attempt.mutate(provider)}
            />
          ))}
          <View>
            <Button
              label={isGuest ? 'Not now' : 'Look around first'}
              variant="text"
              isSmall
              onPress={() => (isGuest ? navigation.goBack() : setIsGuest(true))}
            />
            <LegalLinks />
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  brand: {alignSelf: 'center'},
  sheet: {
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingHorizontal: 20,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  title: {marginBottom: spacing.xs},
});
