import {StyleSheet, View} from 'react-native';
import {Row, Text, Touchable} from '../../../components/ui';
import {useTheme} from '../../../context/ThemeContext';
import {radii, spacing} from '../../../theme';
import {FilteredImage} from './FilteredImage';
import {PHOTO_FILTERS} from './photoFilters';

export function FilterPicker({uri, selectedFilter, disabled, onSelect}) {
  const {colors} = useTheme();
  return (
    <Row
      role="radiogroup"
      aria-label="Filter"
      gap={spacing.xs}
      style={styles.row}>
      {PHOTO_FILTERS.map(filter => {
        const isSelected = filter === selectedFilter;
        const borderColor = isSelected ? colors.accent : colors.transparent;
        return (
          <Touchable
            key={filter.name}
            role="radio"
            aria-label={filter.name}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onSelect(filter)}
            style={styles.option}>
            <View style={[styles.ring, {borderColor}]}>
              <View style={styles.preview}>
                <FilteredImage uri={uri} colorMatrix={filter.colorMatrix} />
              </View>
            </View>
            <Text
              variant="captionStrong"
              color="onImage"
              isCentered
              numberOfLines={1}
              adjustsFontSizeToFit>
              {filter.name}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {justifyContent: 'center'},
  option: {flex: 1, maxWidth: 80, gap: spacing.xs},
  ring: {aspectRatio: 1, borderWidth: 2, borderRadius: radii.card},
  preview: {
    position: 'absolute',
    inset: 2,
    borderRadius: radii.button,
    overflow: 'hidden',
  },
});
