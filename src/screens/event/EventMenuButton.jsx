import {useState} from 'react';
import {BlockSheet} from '../../components/community/BlockSheet';
import {ReportSheet} from '../../components/community/ReportSheet';
import {ActionSheet, IconButton} from '../../components/ui';
import {useRequireSignIn} from '../../hooks/useRequireSignIn';

export function EventMenuButton({event, onBlocked}) {
  const requireSignIn = useRequireSignIn();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More options"
        variant="image"
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        actions={[
          {
            title: 'Report event',
            icon: 'flag-outline',
            onPress: () => requireSignIn(() => setOpenSheet('report')),
          },
          {
            title: `Block ${event.organizer.displayName}`,
            icon: 'ban-outline',
            isDestructive: true,
            onPress: () => requireSignIn(() => setOpenSheet('block')),
          },
        ]}
        onClose={closeSheet}
      />
      <ReportSheet
        isVisible={openSheet === 'report'}
        target={{type: 'event', id: event.id}}
        onClose={closeSheet}
      />
      <BlockSheet
        isVisible={openSheet === 'block'}
        user={event.organizer}
        onClose={closeSheet}
        onBlocked={onBlocked}
      />
    </>
  );
}
