import {QueryFallback} from './QueryFallback';
import {RefreshStatus} from './RefreshStatus';
import {ScreenScrollView} from './ScreenScrollView';

/** A screen body for one query, in every state. `children` takes the data. */
export function QueryScrollView({query, skeleton, children, ...props}) {
  return (
    <ScreenScrollView onRefresh={query.refetch} {...props}>
      {query.data === undefined ? (
        <QueryFallback query={query} skeleton={skeleton} />
      ) : (
        <>
          <RefreshStatus query={query} />
          {children(query.data)}
        </>
      )}
    </ScreenScrollView>
  );
}
