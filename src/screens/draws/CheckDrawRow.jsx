import {useNavigation} from '@react-navigation/native';
import {Icon, ListRow} from '../../components/ui';

export function CheckDrawRow({drawId}) {
  const navigation = useNavigation();
  return (
    <ListRow
      title="Check this draw"
      leading={<Icon name="shield-checkmark" color="successText" />}
      onPress={() => navigation.navigate('CheckDraw', {drawId})}
    />
  );
}
