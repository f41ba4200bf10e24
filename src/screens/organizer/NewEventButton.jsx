import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/ui';

export function NewEventButton() {
  const navigation = useNavigation();
  return (
    <Button
      label="New event"
      icon="add"
      variant="accent"
      isSmall
      onPress={() => navigation.navigate('EventEditor')}
    />
  );
}
