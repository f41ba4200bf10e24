import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Card, Icon, Text} from '../../components/ui';
import {useNow} from '../../hooks/useNow';
import {spacing} from '../../theme';
import {formatEventTime} from '../../utils/eventTime';

/** What the pin itself knows, for when its event cannot be loaded. */
export function PinSummaryCard({pin}) {
  const navigation = useNavigation();
  const now = useNow();

  return (
    <Card
      onPress={() => navigation.navigate('EventDetail', {eventId: pin.id})}
      style={styles.card}>
      <View style={styles.texts}>
        <Text
          variant="captionStrong"
          color={pin.isLive ? 'dangerText' : 'textSecondary'}>
          {formatEventTime(pin, now)}
        </Text>
        <Text variant="heading" numberOfLines={2}>
          {pin.title}
        </Text>
      </View>
      <Icon name="chevron-forward" color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
