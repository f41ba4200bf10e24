import {useState} from 'react';
import {
  Button,
  ConfirmSheet,
  Header,
  ListCard,
  ListRow,
  OfflineBanner,
  Screen,
  ScreenScrollView,
  SectionTitle,
} from '../../components/ui';
import {useAuth} from '../../context/AuthContext';
import {useDeleteAccount} from '../../hooks/useAccount';
import {listDeletionConsequences} from './deletionConsequences';
import {DownloadDataRow} from './DownloadDataRow';

export function DeleteAccountScreen({navigation}) {
  const {user} = useAuth();
  const deleteAccount = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen>
      <Header title="Delete my account" onBack={navigation.goBack} />
      <ScreenScrollView>
        <OfflineBanner />
        <SectionTitle title="What happens" />
        <ListCard>
          {listDeletionConsequences(user).map(rowProps => (
            <ListRow key={rowProps.icon} {...rowProps} />
          ))}
        </ListCard>
        <ListCard>
          <DownloadDataRow />
        </ListCard>
        <Button
          label="Delete my account"
          variant="danger"
          onPress={() => setIsConfirming(true)}
        />
      </ScreenScrollView>
      <ConfirmSheet
        isVisible={isConfirming}
        title="Delete your account?"
        message="This can’t be undone. If you sign in again, you start with a new, empty account."
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        isDestructive
        isPending={deleteAccount.isPending}
        onConfirm={deleteAccount.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
