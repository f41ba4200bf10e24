import {ConfirmSheet} from '../../components/ui';
import {useBlockUser} from '../../hooks/useBlocks';

/** `user` needs `id` and `displayName`. */
export function BlockSheet({isVisible, user, onClose, onBlocked}) {
  const blockUser = useBlockUser({
    onSuccess: () => {
      onClose();
      onBlocked?.();
    },
  });

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={`Block ${user.displayName}?`}
      message="You won’t see their events or reviews, and you’ll stop following them. They aren’t told."
      confirmLabel="Block"
      isDestructive
      isPending={blockUser.isPending}
      onConfirm={() => blockUser.mutate(user.id)}
      onClose={onClose}
    />
  );
}
