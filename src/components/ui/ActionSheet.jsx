import {View} from 'react-native';
import {Icon} from './Icon';
import {ListRow} from './ListRow';
import {Sheet} from './Sheet';

/**
 * A menu. Each action is ListRow props, plus `isSelected` for a single choice.
 * Falsy actions are left out.
 */
export function ActionSheet({isVisible, title, actions, onClose}) {
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={title}>
      <View>
        {actions.filter(Boolean).map(({onPress, isSelected, ...rowProps}) => (
          <ListRow
            key={rowProps.title}
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-checked={isSelected}
            trailing={
              isSelected ? (
                <Icon name="checkmark-circle" size={22} color="primary" />
              ) : null
            }
            onPress={() => {
              onClose();
              onPress();
            }}
            {...rowProps}
          />
        ))}
      </View>
    </Sheet>
  );
}
