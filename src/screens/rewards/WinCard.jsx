import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/ui';
import {WinBanner} from '../draws/WinBanner';

export function WinCard({draw}) {
  const navigation = useNavigation();
  return (
    <WinBanner draw={draw}>
      <Button
        label="Show my prize code"
        variant="navy"
        isSmall
        onPress={() => navigation.navigate('PrizeCode', {drawId: draw.id})}
      />
    </WinBanner>
  );
}
