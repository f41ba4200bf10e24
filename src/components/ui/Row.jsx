import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';

/** A horizontal layout with vertically centered children. */
export function Row({gap = spacing.md, isWrapping = false, style, ...props}) {
  return (
    <View
      style={[styles.row, {gap}, isWrapping && styles.wrapping, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrapping: {flexWrap: 'wrap'},
});
