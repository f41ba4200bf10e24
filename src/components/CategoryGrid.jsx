import {Image, StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {CATEGORIES} from '../data/categories';
import {spacing} from '../theme';
import {Card, Icon, Text} from './ui';

/** Tiles of all categories. `role` is 'checkbox', 'radio' or 'button'. */
export function CategoryGrid({selectedIds = [], onPress, role = 'checkbox'}) {
  const {colors} = useTheme();
  return (
    <View style={styles.grid}>
      {CATEGORIES.map(({id, name, image}) => {
        const isSelected = selectedIds.includes(id);
        return (
          <Card
            key={id}
            role={role}
            aria-label={name}
            aria-checked={role === 'button' ? undefined : isSelected}
            onPress={() => onPress(id)}
            style={[
              styles.tile,
              {borderColor: isSelected ? colors.primary : colors.border},
            ]}>
            <Image source={image} style={styles.image} />
            <Text
              variant="captionStrong"
              isCentered
              maxFontSizeMultiplier={1.3}>
              {name}
            </Text>
            {isSelected && (
              <Icon
                name="checkmark-circle"
                size={22}
                color="primary"
                style={styles.check}
              />
            )}
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 0,
    paddingVertical: 18,
    borderWidth: 2,
  },
  image: {width: 48, height: 48},
  check: {position: 'absolute', top: 6, right: 6},
});
