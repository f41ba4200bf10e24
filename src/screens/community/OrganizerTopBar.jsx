import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton, Row, Text} from '../../components/ui';
import {useTheme} from '../../context/ThemeContext';
import {spacing} from '../../theme';
import {OrganizerMenu} from './OrganizerMenu';

/** Floats over the header, and turns solid when content scrolls below it. */
export function OrganizerTopBar({organizer, isSolid}) {
  const navigation = useNavigation();
  const {colors} = useTheme();
  const {top} = useSafeAreaInsets();

  return (
    <Row
      style={[
        styles.bar,
        {paddingTop: top + spacing.sm},
        isSolid && {backgroundColor: colors.header},
      ]}>
      <IconButton
        icon="chevron-back"
        label="Back"
        variant="header"
        onPress={navigation.goBack}
      />
      <Text
        aria-hidden
        variant="heading"
        color="headerText"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}>
        {isSolid ? organizer.displayName : ''}
      </Text>
      <OrganizerMenu organizer={organizer} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: {flex: 1},
});
