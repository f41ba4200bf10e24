import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/ui';
import {usePlatform} from '../../context/PlatformContext';
import {useSetFavorite} from '../../hooks/useFavorites';
import {useRequireSignIn} from '../../hooks/useRequireSignIn';
import {radii, sizes} from '../../theme';

export function FavoriteButton({event}) {
  const {haptics} = usePlatform();
  const requireSignIn = useRequireSignIn();
  const favoriteMutation = useSetFavorite();
  const {isFavorite} = event;

  function toggleFavorite() {
    haptics.trigger('selection');
    favoriteMutation.mutate({eventId: event.id, isFavorite: !isFavorite});
  }

  return (
    <IconButton
      icon={isFavorite ? 'heart' : 'heart-outline'}
      label={isFavorite ? 'Remove from favorites' : 'Add to favorites'}
      color={isFavorite ? 'dangerText' : 'text'}
      size={sizes.button}
      onPress={() => requireSignIn(toggleFavorite)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {borderRadius: radii.button},
});
