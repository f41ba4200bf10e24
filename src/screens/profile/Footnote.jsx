import {StyleSheet} from 'react-native';
import {Text} from '../../components/ui';
import {spacing} from '../../theme';

export function Footnote({children}) {
  return (
    <Text variant="caption" color="textSecondary" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  footnote: {paddingHorizontal: spacing.lg, marginBottom: spacing.sm},
});
