import {StyleSheet, View} from 'react-native';
import {
  Photo,
  QueryFallback,
  Row,
  Skeleton,
  Text,
  Touchable,
} from '../../components/ui';
import {usePosters} from '../../hooks/useManagedEvents';
import {radii, spacing} from '../../theme';
import {listCategoriesStartingWith} from '../../utils/filters';

/** The built-in posters by category, with those of `categoryId` first. */
export function PosterGrid({categoryId, usedUrls, onPick}) {
  const query = usePosters();
  if (!query.data) {
    return (
      <QueryFallback
        query={query}
        skeleton={<Skeleton height={240} radius={radii.field} />}
      />
    );
  }

  const categories = listCategoriesStartingWith([categoryId]);
  return categories.map(({id, name}) => (
    <View key={id} style={styles.section}>
      <Text variant="captionStrong" color="textSecondary">
        {name}
      </Text>
      <Row gap={spacing.sm}>
        {query.data
          .filter(poster => poster.categoryId === id)
          .map((poster, index) => (
            <Touchable
              key={poster.url}
              aria-label={`${name} poster ${index + 1}`}
              disabled={usedUrls.includes(poster.url)}
              onPress={() => onPick(poster)}
              style={[
                styles.tile,
                usedUrls.includes(poster.url) && styles.used,
              ]}>
              <Photo uri={poster.thumbnailUrl} style={styles.photo} />
            </Touchable>
          ))}
      </Row>
    </View>
  ));
}

const styles = StyleSheet.create({
  section: {gap: 6},
  tile: {flex: 1},
  used: {opacity: 0.3},
  photo: {aspectRatio: 0.8, borderRadius: radii.field},
});
