import {StyleSheet, View} from 'react-native';
import {CATEGORIES} from '../../data/categories';
import {useFilters} from '../../hooks/useFilters';
import {spacing} from '../../theme';
import {DATE_OPTIONS, DEFAULT_FILTERS} from '../../utils/filters';
import {Button, Chip, Sheet, Text} from '../ui';
import {CategoryChip} from './CategoryChip';
import {ChipGroup} from './ChipGroup';
import {RadiusSlider} from './RadiusSlider';

/** Each change applies at once, so that dismissing the sheet loses nothing. */
export function FilterSheet({isVisible, hasRadius, onClose}) {
  const {filters, updateFilters, clearFilters} = useFilters();

  return (
    <Sheet
      isVisible={isVisible}
      title="Filters"
      headerAction={
        <Button
          label="Reset"
          variant="text"
          isSmall
          onPress={() =>
            hasRadius ? updateFilters(DEFAULT_FILTERS) : clearFilters()
          }
          style={styles.reset}
        />
      }

      onClose={onClose}>
      {hasRadius && (
        <RadiusSlider
          radiusKm={filters.radiusKm}
          onChange={radiusKm => updateFilters({radiusKm})}
        />
      )}
      <View role="radiogroup" aria-label="When" style={styles.section}>
        <Text role="heading" variant="heading">
          When
        </Text>
        <ChipGroup>
          {DATE_OPTIONS.map(({value, label}) => (
            <Chip
              key={value}
              role="radio"
              label={label}
              isSelected={value === filters.date}
              onPress={() => updateFilters({date: value})}
            />
          ))}
        </ChipGroup>
      </View>
      <View style={styles.section}>
        <Text role="heading" variant="heading">
          Categories
        </Text>
        <ChipGroup>
          {CATEGORIES.map(category => (
            <CategoryChip
              key={category.id}
              category={category}
              selectedIds={filters.categoryIds}
              onChange={categoryIds => updateFilters({categoryIds})}
            />
          ))}
        </ChipGroup>
      </View>
      <Button label="Show events" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reset: {marginRight: -spacing.md},
  section: {gap: spacing.xs},
});
