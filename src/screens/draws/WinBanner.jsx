import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {Illustration, Row, Text} from '../../components/ui';
import {usePlatform} from '../../context/PlatformContext';
import {usePreference} from '../../context/PreferencesContext';
import {useTheme} from '../../context/ThemeContext';
import {radii, spacing} from '../../theme';

const NO_DRAW_IDS = [];

/** Announces a win, with a haptic the first time that it is shown. */
export function WinBanner({draw, children}) {
  const {Gradient, haptics} = usePlatform();
  const {colors} = useTheme();
  const [seenWinIds, setSeenWinIds] = usePreference('seenWinIds', NO_DRAW_IDS);

  useEffect(() => {
    if (!seenWinIds.includes(draw.id)) {
      haptics.trigger('success');
      setSeenWinIds([...seenWinIds, draw.id]);
    }
  }, [draw.id, seenWinIds, setSeenWinIds, haptics]);

  return (
    <View style={styles.banner}>
      <Gradient
        colors={[colors.accentLight, colors.accent]}
        start={{x: 0, y: 0}}
        end={{x: 1, y: 1}}
        style={StyleSheet.absoluteFill}
      />
      <Row>
        <Illustration name="trophy" size={60} />
        <View style={styles.texts}>
          <Text role="heading" variant="title" color="onAccent">
            You won!
          </Text>
          <Text variant="bodyStrong" color="onAccent">
            {draw.prize}
          </Text>
          <Text variant="caption" color="onAccent" numberOfLines={2}>
            {draw.eventTitle}
          </Text>
        </View>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.md,
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  texts: {flex: 1},
});
