import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {Card, Icon, Row, Text} from '../../components/ui';
import {useTheme} from '../../context/ThemeContext';
import {useDuplicateEvent} from '../../hooks/useManagedEvents';
import {useShareEvent} from '../../hooks/useShareEvent';
import {spacing} from '../../theme';
import {AnnouncementSheet} from './AnnouncementSheet';

export function EventActionTiles({event}) {
  const navigation = useNavigation();
  const {colors} = useTheme();
  const duplicateEvent = useDuplicateEvent(event.id);
  const shareEvent = useShareEvent();
  const [isAnnouncing, setIsAnnouncing] = useState(false);

  function openEditor({id}) {
    navigation.navigate('EventEditor', {eventId: id});
  }

  const tiles = [
    event.allowedActions.includes('edit') && {
      label: 'Edit',
      icon: 'create-outline',
      onPress: () => openEditor(event),
    },
    event.allowedActions.includes('announce') && {
      label: 'Announce',
      icon: 'megaphone-outline',
      onPress: () => setIsAnnouncing(true),
    },
    {
      label: 'Duplicate',
      icon: 'copy-outline',
      isPending: duplicateEvent.isPending,
      onPress: () => duplicateEvent.mutate(undefined, {onSuccess: openEditor}),
    },
    event.group === 'published' && {
      label: 'Share',
      icon: 'share-outline',
      onPress: () => shareEvent(event),
    },
  ].filter(Boolean);

  return (
    <Row gap={spacing.sm}>
      {tiles.map(({label, icon, isPending, onPress}) => (
        <Card
          key={label}
          aria-label={label}
          disabled={isPending}
          onPress={onPress}
          style={styles.tile}>
          {isPending ? (
            <ActivityIndicator color={colors.text} style={styles.icon} />
          ) : (
            <Icon name={icon} size={22} style={styles.icon} />
          )}
          <Text variant="captionStrong" maxFontSizeMultiplier={1.1}>
            {label}
          </Text>
        </Card>
      ))}
      <AnnouncementSheet
        event={event}
        isVisible={isAnnouncing}
        onClose={() => setIsAnnouncing(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
  icon: {height: 24},
});
