import {StyleSheet, Switch, View} from 'react-native';
import {ListRow} from '../../components/ui';
import {useTheme} from '../../context/ThemeContext';

/** A ListRow that is one switch: the whole row toggles it. */
export function SwitchRow({isOn, onChange, ...rowProps}) {
  const {colors} = useTheme();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.switch}>
          <Switch
            value={isOn}
            focusable={false}
            trackColor={{true: colors.primary, false: colors.textSecondary}}
            thumbColor={colors.white}
            ios_backgroundColor={colors.textSecondary}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  switch: {pointerEvents: 'none'},
});
