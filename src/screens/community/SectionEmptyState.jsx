import {StyleSheet} from 'react-native';
import {Card, Illustration, ListRow} from '../../components/ui';
import {spacing} from '../../theme';

export function SectionEmptyState({illustration, title, message}) {
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Illustration name={illustration} size={40} />}
        title={title}
        subtitle={message}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.xs},
});
