import {illustrations} from '../../assets/illustrations';
import {Badge} from '../../components/ui';

export function RewardBadge({reward, isDone = false}) {
  return isDone ? (
    <Badge label="Done" tone="success" icon="checkmark" />
  ) : (
    <Badge label={`+${reward}`} tone="accent" image={illustrations.coin} />
  );
}
