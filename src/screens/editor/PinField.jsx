import {useField} from 'formik';
import {StyleSheet, View} from 'react-native';
import {VenueMap} from '../../components/map/VenueMap';
import {Field, Illustration, Text, Touchable} from '../../components/ui';
import {useTheme} from '../../context/ThemeContext';
import {radii, shadows, spacing} from '../../theme';

export function PinField({onPress}) {
  const {colors} = useTheme();
  const [{value: pin}, {touched, error}] = useField('pin');
  const shownError = touched ? error : undefined;

  return (
    <Field error={shownError}>
      {pin ? (
        <Touchable aria-label="Move pin" onPress={onPress}>
          <VenueMap position={pin} style={styles.map} />
          <View style={[styles.pill, {backgroundColor: colors.surface}]}>
            <Text variant="captionStrong">Move pin</Text>
          </View>
        </Touchable>
      ) : (
        <Touchable
          aria-label="Drop a pin on the map"
          onPress={onPress}
          style={[
            styles.empty,
            {
              borderColor: shownError
                ? colors.dangerText
                : colors.textSecondary,
            },
          ]}>
          <Illustration name="pushpin" size={32} />
          <Text variant="bodyStrong" color="textSecondary" style={styles.label}>
            Drop a pin on the map
          </Text>
        </Touchable>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  map: {height: 128, borderRadius: radii.field},
  pill: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    ...shadows.card,
  },
  empty: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.field,
  },
  label: {flexShrink: 1},
});
