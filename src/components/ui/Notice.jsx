import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {radii, sizes, spacing, tones} from '../../theme';
import {Icon} from './Icon';
import {Row} from './Row';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** An inline message, with an optional `action` of `{label, onPress}`. */
export function Notice({
  title,
  message,
  tone = 'accent',
  icon = tone === 'danger'
    ? 'alert-circle-outline'
    : 'information-circle-outline',
  action,
  style,
}) {
  const {colors} = useTheme();
  const {background, content} = tones[tone];

  return (
    <Row
      role="alert"
      gap={spacing.sm}
      style={[styles.notice, {backgroundColor: colors[background]}, style]}>
      <Icon name={icon} color={content} />
      <View style={styles.texts}>
        {title ? (
          <Text variant="bodyStrong" color={content}>
            {title}
          </Text>
        ) : null}
        <Text variant={title ? 'caption' : 'captionStrong'} color={content}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="captionStrong" color={content} style={styles.link}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  texts: {flex: 1, paddingVertical: 10},
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  link: {textDecorationLine: 'underline'},
});
