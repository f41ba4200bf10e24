import {useNavigation} from '@react-navigation/native';
import {EmptyState, ScreenScrollView} from '../../components/ui';

export function MapUnavailable() {
  const navigation = useNavigation();
  return (
    <ScreenScrollView>
      <EmptyState
        illustration="map"
        title="The map isn’t available"
        message="This version of Hereabouts comes without a map. Every event is still in Discover."
        action={{
          label: 'Go to Discover',
          onPress: () => navigation.navigate('Discover'),
        }}
      />
    </ScreenScrollView>
  );
}
