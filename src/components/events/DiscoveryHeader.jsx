import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useLocation} from '../../context/LocationContext';
import {useIsNarrowWindow} from '../../hooks/useWindowSize';
import {sizes, spacing} from '../../theme';
import {CoinBalanceButton} from '../CoinBalanceButton';
import {NotificationButton} from '../NotificationButton';
import {Header, Icon, IconButton, Logo, Row, Text, Touchable} from '../ui';

/** The header of Discover and Map. */
export function DiscoveryHeader() {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const areaName = useLocation().areaName ?? 'Choose a city';

  return (
    <Header>
      <Row gap={spacing.sm}>
        {!isNarrow && <Logo />}
        <Touchable
          aria-label={`Events near ${areaName}. Change location`}
          onPress={() => navigation.navigate('CityPicker')}
          style={styles.area}>
          <Text
            variant="caption"
            color="headerTextSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}>
            Events near
          </Text>
          <Row gap={spacing.xs}>
            <View style={styles.areaName}>
              <Text
                variant="heading"
                color="headerText"
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}>
                {areaName}
              </Text>
            </View>
            <Icon name="chevron-down" size={16} color="headerText" />
          </Row>
        </Touchable>
        <CoinBalanceButton />
        <IconButton
          icon="search-outline"
          label="Search"
          variant="header"
          onPress={() => navigation.navigate('Search')}
        />
        <NotificationButton />
      </Row>
    </Header>
  );
}

const styles = StyleSheet.create({
  area: {flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center'},
  areaName: {flexShrink: 1},
});
