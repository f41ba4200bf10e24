import {useRequireSignIn} from '../hooks/useRequireSignIn';
import {EmptyState, ScreenScrollView} from './ui';

/** The body of a tab that a guest cannot use. Takes EmptyState's props. */
export function SignInPrompt(props) {
  const requireSignIn = useRequireSignIn();
  return (
    <ScreenScrollView>
      <EmptyState
        action={{label: 'Sign in', onPress: () => requireSignIn()}}
        {...props}
      />
    </ScreenScrollView>
  );
}
