import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {illustrations} from '../../assets/illustrations';
import {useAuth} from '../../context/AuthContext';
import {getCategory} from '../../data/categories';
import {useFilters} from '../../hooks/useFilters';
import {spacing} from '../../theme';
import {
  DATE_OPTIONS,
  DEFAULT_FILTERS,
  getDateOption,
  hasSameCategories,
  listCategoriesStartingWith,
} from '../../utils/filters';
import {joinDetails} from '../../utils/format';
import {ActionSheet, Chip} from '../ui';
import {CategoryChip} from './CategoryChip';
import {FilterSheet} from './FilterSheet';

function describeCategories(categoryIds) {
  if (categoryIds.length > 1) {
    return `${categoryIds.length} categories`;
  }
  return getCategory(categoryIds[0])?.name;
}

/** The filter chips of Discover and, without the radius, of Map. */
export function FilterBar({hasRadius = true}) {
  const {filters, updateFilters} = useFilters();
  const favoriteIds = useAuth().user?.categories ?? [];
  const [openSheet, setOpenSheet] = useState(null);
  const {radiusKm, date, categoryIds} = filters;
  const isForYou = hasSameCategories(categoryIds, favoriteIds);
  const categoryText = describeCategories(categoryIds);
  const dateLabel = getDateOption(date).label;

  function selectCategories(selectedIds) {
    updateFilters({categoryIds: selectedIds});
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.bar}
        contentContainerStyle={styles.chips}>
        <Chip
          isSelected
          icon="options-outline"
          // The selected category chips can be scrolled out of view.
          label={joinDetails(
            hasRadius ? `${radiusKm} km` : 'Filters',
            categoryText,
          )}
          aria-label={[
            'Filters',
            hasRadius && `within ${radiusKm} km`,
            categoryText,
          ]
            .filter(Boolean)
            .join(', ')}
          onPress={() => setOpenSheet('filters')}
        />
        <Chip
          label={dateLabel}
          aria-label={`When: ${dateLabel}`}
          trailingIcon="chevron-down"
          isSelected={date !== DEFAULT_FILTERS.date}
          onPress={() => setOpenSheet('date')}
        />
        {favoriteIds.length > 0 && (
          <Chip
            role="checkbox"
            label="For you"
            image={illustrations.sparkles}
            isSelected={isForYou}
            onPress={() =>
              selectCategories(isForYou ? [] : [...favoriteIds].sort())
            }
          />
        )}
        {listCategoriesStartingWith(favoriteIds).map(category => (
          <CategoryChip
            key={category.id}
            category={category}
            selectedIds={categoryIds}
            onChange={selectCategories}
          />
        ))}
      </ScrollView>
      <ActionSheet
        isVisible={openSheet === 'date'}
        title="When"
        actions={DATE_OPTIONS.map(({value, label}) => ({
          title: label,
          isSelected: value === date,
          onPress: () => updateFilters({date: value}),
        }))}
        onClose={() => setOpenSheet(null)}
      />
      <FilterSheet
        isVisible={openSheet === 'filters'}
        hasRadius={hasRadius}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {flexGrow: 0, flexShrink: 0},
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
