import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {CategoryGrid} from '../../components/CategoryGrid';
import {
  Button,
  IconButton,
  ListCard,
  ListRow,
  OfflineBanner,
  Row,
  ScreenScrollView,
  SectionTitle,
} from '../../components/ui';
import {useFilters} from '../../hooks/useFilters';
import {useRecentSearches} from '../../hooks/useRecentSearches';
import {spacing} from '../../theme';

/** Recent searches and categories, shown until something is typed. */
export function SearchSuggestions({onSearch}) {
  const navigation = useNavigation();
  const {updateFilters} = useFilters();
  const {searches, removeSearch, clearSearches} = useRecentSearches();

  function browseCategory(categoryId) {
    updateFilters({categoryIds: [categoryId]});
    navigation.goBack();
  }

  return (
    <ScreenScrollView>
      <OfflineBanner />
      {searches.length > 0 && (
        <>
          <SectionTitle title="Recent searches">
            <Button
              label="Clear"
              aria-label="Clear recent searches"
              variant="text"
              isSmall
              onPress={clearSearches}
            />
          </SectionTitle>
          <ListCard style={styles.searches}>
            {searches.map(searchText => (
              <Row key={searchText} gap={0}>
                <ListRow
                  title={searchText}
                  icon="time-outline"
                  trailing={null}
                  onPress={() => onSearch(searchText)}
                  style={styles.search}
                />
                <IconButton
                  icon="close"
                  label={`Remove ${searchText}`}
                  variant="plain"
                  onPress={() => removeSearch(searchText)}
                />
              </Row>
            ))}
          </ListCard>
        </>
      )}
      <SectionTitle title="Browse by category" />
      <CategoryGrid role="button" onPress={browseCategory} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  searches: {paddingRight: spacing.sm},
  search: {flex: 1},
});
