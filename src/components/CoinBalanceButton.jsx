import {StyleSheet} from 'react-native';
import {useAuth} from '../context/AuthContext';
import {useTheme} from '../context/ThemeContext';
import {useCountUp} from '../hooks/useCountUp';
import {useOpenTab} from '../hooks/useOpenTab';
import {radii, sizes, spacing} from '../theme';
import {formatCoins} from '../utils/draws';
import {formatCount} from '../utils/format';
import {Illustration, Text, Touchable} from './ui';

/** The balance in a Header, which opens the challenges. Guests see nothing. */
export function CoinBalanceButton() {
  const {user} = useAuth();
  const {colors} = useTheme();
  const openTab = useOpenTab();
  const displayedBalance = useCountUp(user?.coinBalance ?? 0);

  if (!user) {
    return null;
  }
  return (
    <Touchable
      aria-label={`${formatCoins(user.coinBalance)}, earn more`}
      onPress={() => openTab('Rewards', {segment: 'challenges'})}
      style={[styles.button, {backgroundColor: colors.headerControl}]}>
      <Illustration name="coin" size={20} />
      <Text
        variant="bodyStrong"
        color="headerText"
        isTabular
        maxFontSizeMultiplier={1.3}>
        {formatCount(displayedBalance)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
});
