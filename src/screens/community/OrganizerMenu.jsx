import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {BlockSheet} from '../../components/community/BlockSheet';
import {ReportSheet} from '../../components/community/ReportSheet';
import {ActionSheet, IconButton} from '../../components/ui';
import {useAuth} from '../../context/AuthContext';
import {useShareOrganizer} from '../../hooks/useOrganizer';
import {useRequireSignIn} from '../../hooks/useRequireSignIn';

export function OrganizerMenu({organizer}) {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const shareOrganizer = useShareOrganizer(organizer);
  const isOwn = useAuth().user?.id === organizer.id;
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  const actions = [
    {title: 'Share profile', icon: 'share-outline', onPress: shareOrganizer},
    isOwn && {
      title: 'Edit profile',
      icon: 'create-outline',
      onPress: () => navigation.navigate('EditProfile'),
    },
    !isOwn && {
      title: 'Report profile',
      icon: 'flag-outline',
      onPress: () => requireSignIn(() => setSheetName('report')),
    },
    !isOwn &&
      !organizer.isBlocked && {
        title: 'Block organizer',
        icon: 'ban-outline',
        isDestructive: true,
        onPress: () => requireSignIn(() => setSheetName('block')),
      },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More options"
        variant="header"
        onPress={() => setSheetName('menu')}
      />
      <ActionSheet
        isVisible={sheetName === 'menu'}
        title={organizer.displayName}
        actions={actions}
        onClose={closeSheet}
      />
      <ReportSheet
        isVisible={sheetName === 'report'}
        target={{type: 'profile', id: organizer.id}}
        onClose={closeSheet}
      />
      <BlockSheet
        isVisible={sheetName === 'block'}
        user={organizer}
        onClose={closeSheet}
      />
    </>
  );
}
