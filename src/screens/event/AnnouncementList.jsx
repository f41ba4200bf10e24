import {StyleSheet, View} from 'react-native';
import {
  Illustration,
  ListCard,
  Row,
  SectionTitle,
  Text,
} from '../../components/ui';
import {useNow} from '../../hooks/useNow';
import {spacing} from '../../theme';
import {formatTimeAgo} from '../../utils/time';

export function AnnouncementList({announcements}) {
  const now = useNow();
  if (announcements.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title="From the organizer" />
      <ListCard>
        {announcements.map(({id, text, createdAt}) => (
          <Row key={id} style={styles.row}>
            <Illustration name="megaphone" size={28} />
            <View style={styles.texts}>
              <Text selectable>{text}</Text>
              <Text variant="caption" color="textSecondary">
                {formatTimeAgo(createdAt, now)}
              </Text>
            </View>
          </Row>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start', paddingVertical: spacing.md},
  texts: {flex: 1, gap: 2},
});
