import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Card, ListRow} from '../../components/ui';
import {useAuth} from '../../context/AuthContext';
import {useShareApp} from '../../hooks/useRewards';
import {spacing} from '../../theme';
import {RewardBadge} from './RewardBadge';
import {RewardTile} from './RewardTile';

function describeMissingParts({photoUrl, bio, categories}) {
  const parts = [
    !photoUrl && 'a photo',
    !bio && 'a bio',
    categories.length === 0 && 'a category',
  ].filter(Boolean);
  const list = [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean);
  return parts.length > 0 ? `Add ${list.join(' and ')}` : 'Earned';
}

export function RewardTasksCard({profileTask, shareAppTask}) {
  const navigation = useNavigation();
  const {user} = useAuth();
  const shareApp = useShareApp();

  return (
    <Card style={styles.card}>
      <ListRow
        title="Complete your profile"
        subtitle={profileTask.isDone ? 'Earned' : describeMissingParts(user)}
        leading={<RewardTile illustration="sparkles" />}
        trailing={<RewardBadge {...profileTask} />}
        onPress={
          profileTask.isDone
            ? undefined
            : () => navigation.navigate('EditProfile')
        }
        style={styles.row}
      />
      <ListRow
        title="Share Hereabouts"
        subtitle={shareAppTask.isDone ? 'Pays again tomorrow' : 'Once a day'}
        leading={<RewardTile illustration="megaphone" />}
        trailing={<RewardBadge {...shareAppTask} />}
        onPress={shareApp}
        style={styles.row}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.sm},
  row: {paddingVertical: spacing.sm},
});
