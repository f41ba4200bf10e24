import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import {Illustration, Row, Text} from '../../components/ui';
import {useCountUp} from '../../hooks/useCountUp';
import {spacing} from '../../theme';
import {formatCoins} from '../../utils/draws';
import {formatNumber} from '../../utils/format';

/** The large balance in a Header. It counts up and the coin bounces on a credit. */
export function CoinBalanceHero({balance}) {
  const displayedBalance = useCountUp(balance);
  const previousBalanceRef = useRef(balance);
  const scale = useSharedValue(1);
  const coinStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));

  useEffect(() => {
    if (balance > previousBalanceRef.current) {
      scale.set(withSequence(withTiming(1.25, {duration: 160}), withSpring(1)));
    }
    previousBalanceRef.current = balance;
  }, [balance, scale]);

  return (
    <Row
      accessible
      aria-label={`Balance: ${formatCoins(balance)}`}
      aria-live="polite"
      style={styles.row}>
      <Animated.View style={coinStyle}>
        <Illustration name="coin" size={60} />
      </Animated.View>
      <View style={styles.texts}>
        <Text
          variant="hero"
          color="headerText"
          isTabular
          maxFontSizeMultiplier={1.2}>
          {formatNumber(displayedBalance)}
        </Text>
        <Text
          variant="caption"
          color="headerTextSecondary"
          maxFontSizeMultiplier={1.3}>
          {balance === 1 ? 'coin' : 'coins'} to spend on prize draws
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {marginTop: -spacing.xs, paddingHorizontal: spacing.xs},
  texts: {flex: 1},
});
