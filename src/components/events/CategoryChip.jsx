import {toggleCategory} from '../../utils/filters';
import {Chip} from '../ui';

/** Toggles `category` in `selectedIds`, and passes the new ids to `onChange`. */
export function CategoryChip({category, selectedIds, onChange}) {
  return (
    <Chip
      role="checkbox"
      label={category.name}
      image={category.image}
      isSelected={selectedIds.includes(category.id)}
      onPress={() => onChange(toggleCategory(selectedIds, category.id))}
    />
  );
}
