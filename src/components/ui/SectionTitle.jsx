import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {Row} from './Row';
import {Text} from './Text';

/** A section's heading. `children` sit at the end of its row. */
export function SectionTitle({title, style, children}) {
  return (
    <Row style={[styles.row, style]}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {marginTop: spacing.xs, paddingHorizontal: spacing.xs},
  title: {flex: 1},
});
