import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Chip,
  EmptyState,
  ListSkeleton,
  PagedList,
  Row,
} from '../../components/ui';
import {useModerationList} from '../../hooks/useModeration';
import {spacing} from '../../theme';
import {DecisionCard} from './DecisionCard';

const FILTERS = [
  {
    label: 'All',
    reversibleOnly: false,
    emptyTitle: 'No decisions yet',
    emptyMessage: 'Every decision is kept here with its moderator and reason.',
  },
  {
    label: 'Hidden and suspended',
    reversibleOnly: true,
    emptyTitle: 'Nothing to reverse',
    emptyMessage: 'No review is hidden and no account is suspended.',
  },
];

export function DecisionHistory() {
  const [filter, setFilter] = useState(FILTERS[0]);
  const query = useModerationList('decisions', {
    reversibleOnly: filter.reversibleOnly,
  });

  return (
    <>
      <Row role="radiogroup" gap={spacing.sm} isWrapping style={styles.filters}>
        {FILTERS.map(option => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option === filter}
            onPress={() => setFilter(option)}
          />
        ))}
      </Row>
      <PagedList
        query={query}
        skeleton={<ListSkeleton imageSize={56} />}
        renderItem={({item}) => <DecisionCard key={item.id} decision={item} />}
        emptyState={
          <EmptyState
            illustration="shield"
            title={filter.emptyTitle}
            message={filter.emptyMessage}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: {paddingHorizontal: spacing.lg, paddingTop: spacing.md},
});
