import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {radii, shadows, spacing} from '../../theme';
import {Touchable} from './Touchable';

/** A rounded surface, which is a button when it has `onPress`. */
export function Card({background = 'surface', style, ...props}) {
  const {colors} = useTheme();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, {backgroundColor: colors[background]}, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.lg, borderRadius: radii.card, ...shadows.card},
});
