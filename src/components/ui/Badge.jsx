import {Image, StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {radii, spacing, tones} from '../../theme';
import {Icon} from './Icon';
import {Text} from './Text';

/** `tone` is a key of the theme's tones. */
export function Badge({label, tone = 'neutral', icon, image, style}) {
  const {colors} = useTheme();
  const {background, content} = tones[tone];

  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}, style]}>
      {tone === 'live' && <Icon name="ellipse" size={8} color={content} />}
      {icon && <Icon name={icon} size={14} color={content} />}
      {image && <Image source={image} style={styles.image} />}
      <Text
        variant="badge"
        color={content}
        maxFontSizeMultiplier={1.3}
        style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs + 1,
    borderRadius: radii.pill,
  },
  image: {width: 16, height: 16},
  label: {flexShrink: 1},
});
