import {StyleSheet, View} from 'react-native';
import {CoinBalanceButton} from '../../components/CoinBalanceButton';
import {Header, Text} from '../../components/ui';
import {getCategory} from '../../data/categories';
import {useIsShortWindow} from '../../hooks/useWindowSize';
import {spacing} from '../../theme';
import {joinDetails} from '../../utils/format';
import {ProfilePhotoButton} from './ProfilePhotoButton';

export function ProfileHeader({user}) {
  const isCompact = useIsShortWindow();
  const categoryNames = user.categories.map(id => getCategory(id).name);
  const details = joinDetails(user.city, categoryNames.join(', '));
  const textProps = {
    isCentered: true,
    numberOfLines: isCompact ? 1 : 2,
    maxFontSizeMultiplier: 1.3,
  };

  return (
    <Header>
      <View style={styles.content}>
        <ProfilePhotoButton user={user} size={isCompact ? 68 : 88} />
        <Text role="heading" variant="title" color="headerText" {...textProps}>
          {user.displayName}
        </Text>
        {details ? (
          <Text variant="caption" color="headerTextSecondary" {...textProps}>
            {details}
          </Text>
        ) : null}
        <View style={styles.balance}>
          <CoinBalanceButton />
        </View>
      </View>
    </Header>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.xs, paddingBottom: spacing.xs},
  balance: {position: 'absolute', top: 0, right: 0},
});
