import {Button} from '../../components/ui';
import {useAuth} from '../../context/AuthContext';
import {useFollow} from '../../hooks/useFollows';
import {useRequireSignIn} from '../../hooks/useRequireSignIn';

/** `organizer` needs `id`, `displayName` and `isFollowing`. */
export function FollowButton({organizer, isSmall = false, style}) {
  const {user} = useAuth();
  const requireSignIn = useRequireSignIn();
  const {isFollowing, setIsFollowing} = useFollow(organizer);

  if (user?.id === organizer.id) {
    return null;
  }
  const label = isFollowing ? 'Following' : 'Follow';
  return (
    <Button
      label={label}
      aria-label={`${label} ${organizer.displayName}`}
      icon={isFollowing && !isSmall ? 'checkmark' : undefined}
      variant={isFollowing || isSmall ? 'secondary' : 'primary'}
      isSmall={isSmall}
      onPress={() => requireSignIn(() => setIsFollowing(!isFollowing))}
      style={style}
    />
  );
}
