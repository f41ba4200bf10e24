import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  ConfirmSheet,
  Illustration,
  ListCard,
  ListRow,
} from '../../components/ui';
import {useBecomeOrganizer} from '../../hooks/useAccount';
import {useOpenTab} from '../../hooks/useOpenTab';
import {useOrganizerMode} from '../../hooks/useOrganizerMode';

const ROWS = {
  moderation: {
    illustration: 'shield',
    title: 'Moderation',
    subtitle: 'Review events and reports',
  },
  participantMode: {
    illustration: 'compass',
    title: 'Switch to participant mode',
    subtitle: 'Discover events and earn coins',
  },
  organizerMode: {
    illustration: 'megaphone',
    title: 'Switch to organizer mode',
    subtitle: 'Publish events and run prize draws',
  },
};

/** The mode switch or, for a moderator, who has no organizer mode, the queue. */
export function RoleCard({role}) {
  const navigation = useNavigation();
  const {isOrganizerMode} = useOrganizerMode();
  const openTab = useOpenTab();
  const becomeOrganizer = useBecomeOrganizer();
  const [isConfirming, setIsConfirming] = useState(false);

  // The organizer tabs exist only once the new role has rendered.
  useEffect(() => {
    if (isConfirming && role === 'organizer') {
      setIsConfirming(false);
      openTab('Dashboard');
    }
  }, [isConfirming, role, openTab]);

  const {illustration, ...rowProps} = {
    moderator: {
      ...ROWS.moderation,
      onPress: () => navigation.navigate('Moderation'),
    },
    organizer: {
      ...(isOrganizerMode ? ROWS.participantMode : ROWS.organizerMode),
      onPress: () => openTab(isOrganizerMode ? 'Discover' : 'Dashboard'),
    },
    participant: {...ROWS.organizerMode, onPress: () => setIsConfirming(true)},
  }[role];

  return (
    <>
      <ListCard>
        <ListRow
          leading={<Illustration name={illustration} size={40} />}
          style={styles.row}
          {...rowProps}
        />
      </ListCard>
      <ConfirmSheet
        isVisible={isConfirming}
        title="Become an organizer"
        message="It’s free. Your name, photo, bio, city and links become a public profile that people can follow and review. You can still join events: switch modes here at any time."
        confirmLabel="Start organizing"
        isPending={becomeOrganizer.isPending}
        onConfirm={becomeOrganizer.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 68},
});
