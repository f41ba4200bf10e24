import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';

/** Wrapping chips. Their touch targets already separate the rows. */
export function ChipGroup(props) {
  return <View style={styles.group} {...props} />;
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
