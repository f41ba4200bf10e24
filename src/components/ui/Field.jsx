import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {Icon} from './Icon';
import {Row} from './Row';
import {Text} from './Text';

/** A form control's label and `counter` above it, and error or hint below. */
export function Field({label, counter, hint, error, style, children}) {
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <Row>
          <Text
            variant="captionStrong"
            color="textSecondary"
            style={styles.fill}>
            {label}
          </Text>
          {counter ? (
            <Text variant="caption" color="textSecondary" isTabular>
              {counter}
            </Text>
          ) : null}
        </Row>
      ) : null}
      {children}
      {error ? (
        <Row role="alert" gap={spacing.xs} style={styles.error}>
          <Icon name="alert-circle" size={17} color="dangerText" />
          <Text variant="caption" color="dangerText" style={styles.fill}>
            {error}
          </Text>
        </Row>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  fill: {flex: 1},
  error: {alignItems: 'flex-start'},
});
