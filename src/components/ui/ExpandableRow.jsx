import {useState} from 'react';
import {Icon} from './Icon';
import {ListRow} from './ListRow';

/** A ListRow that shows or hides `children` below it. */
export function ExpandableRow({children, ...rowProps}) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        aria-expanded={isExpanded}
        trailing={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={18}
            color="textSecondary"
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
        {...rowProps}
      />
      {isExpanded && children}
    </>
  );
}
