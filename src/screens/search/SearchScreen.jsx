import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {LocationPrompt} from '../../components/LocationPrompt';
import {
  Header,
  IconButton,
  Row,
  Screen,
  SearchField,
} from '../../components/ui';
import {useLocation} from '../../context/LocationContext';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useRecentSearches} from '../../hooks/useRecentSearches';
import {SearchResults} from './SearchResults';
import {SearchSuggestions} from './SearchSuggestions';

export function SearchScreen({navigation}) {
  const {position} = useLocation();
  const {addSearch} = useRecentSearches();
  const [inputText, setInputText] = useState('');
  const searchText = inputText.trim();
  const debouncedText = useDebouncedValue(searchText);

  function renderBody() {
    if (!position) {
      return <LocationPrompt />;
    }
    return searchText && debouncedText ? (
      <SearchResults
        searchText={debouncedText}
        onOpenEvent={() => addSearch(debouncedText)}
        onClear={() => setInputText('')}
      />
    ) : (
      <SearchSuggestions onSearch={setInputText} />
    );
  }

  return (
    <Screen>
      <Header>
        <Row>
          <IconButton
            icon="chevron-back"
            label="Back"
            variant="header"
            onPress={() => navigation.goBack()}
          />
          <SearchField
            label="Search events"
            placeholder="Events, venues, organizers"
            isInHeader
            autoFocus
            value={inputText}
            onChangeText={setInputText}
            onSubmitEditing={() => searchText && addSearch(searchText)}
            style={styles.field}
          />
        </Row>
      </Header>
      {renderBody()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: {flex: 1},
});
