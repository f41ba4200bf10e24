import {StyleSheet} from 'react-native';
import {Row, Text} from '../../components/ui';

/** A label with its value at the end of the line. */
export function DetailRow({label, value}) {
  return (
    <Row accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="bodyStrong" isTabular style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
  label: {maxWidth: '60%'},
  value: {flex: 1, textAlign: 'right'},
});
