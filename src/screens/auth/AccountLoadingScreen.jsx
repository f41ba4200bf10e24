import {useQuery} from '@tanstack/react-query';
import {Header, QueryScrollView, Screen} from '../../components/ui';
import {currentUserQueryOptions} from '../../context/AuthContext';

/** Shown when the phone has a session but no cached account. */
export function AccountLoadingScreen() {
  const query = useQuery(currentUserQueryOptions);
  return (
    <Screen>
      <Header title="Hereabouts" />
      <QueryScrollView query={query}>{() => null}</QueryScrollView>
    </Screen>
  );
}
