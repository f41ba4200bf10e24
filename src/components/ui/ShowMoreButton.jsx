import {Button} from '../../components/ui';

/** Loads the next page of `query`, if it has one. */
export function ShowMoreButton({query}) {
  return (
    query.hasNextPage && (
      <Button
        label="Show more"
        variant="secondary"
        isSmall
        isPending={query.isFetchingNextPage}
        onPress={() => query.fetchNextPage()}
      />
    )
  );
}
