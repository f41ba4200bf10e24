import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useIsShortWindow} from '../../hooks/useWindowSize';
import {radii, shadows, spacing} from '../../theme';
import {Button} from './Button';
import {Illustration} from './Illustration';
import {Text} from './Text';

/** `action` and `secondaryAction` are Button props. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
}) {
  const {colors} = useTheme();
  const circleSize = useIsShortWindow() ? 96 : 148;

  return (
    <View style={styles.container}>
      <View
        style={[
          styles.circle,
          {
            width: circleSize,
            height: circleSize,
            backgroundColor: colors.surface,
          },
        ]}>
        <Illustration name={illustration} size={circleSize * 0.58} />
      </View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
      {secondaryAction && (
        <Button variant="text" isSmall {...secondaryAction} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    ...shadows.card,
  },
  action: {minWidth: 156, marginTop: spacing.md, paddingHorizontal: spacing.xl},
});
