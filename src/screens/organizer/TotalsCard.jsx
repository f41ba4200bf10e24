import {StyleSheet} from 'react-native';
import {Card, Divider, Row, Stat} from '../../components/ui';
import {spacing} from '../../theme';
import {formatCount} from '../../utils/format';

export function TotalsCard({totals}) {
  const isRated = totals.rating !== null;
  return (
    <Card style={styles.card}>
      <Row>
        <Stat label="Published" value={formatCount(totals.publishedCount)} />
        <Stat label="Joins" value={formatCount(totals.joinCount)} />
        <Stat label="Favorites" value={formatCount(totals.favoriteCount)} />
      </Row>
      <Divider />
      <Row>
        <Stat label="Views" value={formatCount(totals.viewCount)} />
        <Stat label="Followers" value={formatCount(totals.followerCount)} />
        <Stat
          label="Rating"
          value={isRated ? totals.rating.toFixed(1) : '–'}
          hasStar={isRated}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
});
