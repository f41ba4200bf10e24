import {useState} from 'react';
import {ConfirmSheet, ListRow, Notice} from '../../components/ui';
import {useAuth} from '../../context/AuthContext';
import {useUnsyncedDrafts} from '../../hooks/useDrafts';
import {clearDrafts} from '../../services/draftStore';
import {formatQuantity} from '../../utils/format';

export function SignOutRow({userId}) {
  const {signOut} = useAuth();
  const draftCount = useUnsyncedDrafts().length;
  const [isConfirming, setIsConfirming] = useState(false);
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function handleConfirm() {
    setIsSigningOut(true);
    await signOut();
    await clearDrafts(userId);
  }

  return (
    <>
      <ListRow
        icon="log-out-outline"
        title="Sign out"
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Sign out?"
        message="Your saved events and coins stay in your account. Reminders stop on this phone."
        confirmLabel={draftCount > 0 ? 'Discard and sign out' : 'Sign out'}
        cancelLabel="Stay signed in"
        isDestructive={draftCount > 0}
        isPending={isSigningOut}
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}>
        {draftCount > 0 && (
          <Notice
            tone="danger"
            icon="cloud-offline-outline"
            title={`${formatQuantity(draftCount, 'draft')} not synced`}
            message="Changes that are only on this phone will be lost."
          />
        )}
      </ConfirmSheet>
    </>
  );
}
