import {StyleSheet, View} from 'react-native';
import {Card, Illustration, Photo, Row, Text} from '../../components/ui';
import {useNow} from '../../hooks/useNow';
import {radii, spacing} from '../../theme';
import {formatDrawStatus} from '../../utils/draws';
import {DrawStats} from './DrawStats';

export function PrizeCard({draw}) {
  const now = useNow();
  return (
    <Card style={styles.card}>
      {draw.prizeImage && <Photo uri={draw.prizeImage} style={styles.image} />}
      <Row>
        {!draw.prizeImage && <Illustration name="gift" size={52} />}
        <View style={styles.texts}>
          <Text variant="captionStrong" color="accentText">
            {formatDrawStatus(draw, now)}
          </Text>
          <Text role="heading" variant="heading">
            {draw.prize}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {draw.eventTitle}
          </Text>
        </View>
      </Row>
      <DrawStats draw={draw} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  image: {aspectRatio: 2, borderRadius: radii.field},
  texts: {flex: 1},
});
