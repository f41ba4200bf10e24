import {StyleSheet, View} from 'react-native';
import {Row, Text} from '../../components/ui';
import {useTheme} from '../../context/ThemeContext';
import {radii, sizes} from '../../theme';

/** A tile and two lines of text. `children` sit at the end of the row. */
export function FactRow({tile, title, subtitle, children}) {
  const {colors} = useTheme();
  return (
    <Row>
      <View
        aria-hidden
        style={[styles.tile, {backgroundColor: colors.surfaceVariant}]}>
        {tile}
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  texts: {flex: 1},
});
