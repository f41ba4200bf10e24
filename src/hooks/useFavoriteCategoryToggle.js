import {MAX_FAVORITE_CATEGORIES} from '../data/categories';
import {showToast} from '../utils/toast';

/** Return a function that adds or removes one favorite category, up to the limit. */
export function useFavoriteCategoryToggle(selectedIds, onChange) {
  return categoryId => {
    if (selectedIds.includes(categoryId)) {
      onChange(selectedIds.filter(id => id !== categoryId));
    } else if (selectedIds.length < MAX_FAVORITE_CATEGORIES) {
      onChange([...selectedIds, categoryId]);
    } else {
      showToast(
        `You can pick up to ${MAX_FAVORITE_CATEGORIES}. Remove one first.`,
      );
    }
  };
}
