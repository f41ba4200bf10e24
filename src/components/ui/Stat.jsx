import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {Icon} from './Icon';
import {Row} from './Row';
import {Text} from './Text';

/** A figure over its label. Stats in a Row share its width equally. */
export function Stat({value, label, hasStar = false}) {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.stat}>
      <Row gap={spacing.xs}>
        <Text variant="title" isTabular maxFontSizeMultiplier={1.3}>
          {value}
        </Text>
        {hasStar && <Icon name="star" size={15} color="star" />}
      </Row>
      <Text
        variant="caption"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stat: {flex: 1, alignItems: 'center'},
});
