import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/**
 * A row of a ListCard or a sheet. With `onPress` it is a button that ends in a
 * chevron, unless `trailing` is given (null for nothing).
 */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  isDestructive = false,
  style,
  ...props
}) {
  const isButton = Boolean(props.onPress);
  const Container = isButton ? Touchable : View;
  const label = [title, subtitle, value].filter(Boolean).join(', ');

  return (
    <Container
      aria-label={isButton ? label : undefined}
      style={[styles.row, style]}
      {...props}>
      {icon && (
        <Icon
          name={icon}
          size={22}
          color={isDestructive ? 'dangerText' : 'textSecondary'}
        />
      )}
      {leading}
      <View style={styles.texts}>
        <Text
          variant="bodyStrong"
          numberOfLines={3}
          color={isDestructive ? 'dangerText' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {isButton && trailing === undefined && (
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  texts: {flex: 1},
  value: {maxWidth: '45%'},
});
