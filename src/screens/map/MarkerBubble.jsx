import {StyleSheet, View} from 'react-native';
import {Icon, Text} from '../../components/ui';
import {useTheme} from '../../context/ThemeContext';
import {getCategory} from '../../data/categories';
import {radii} from '../../theme';

function getPalette({isLive, isSelected, isCluster}) {
  if (isLive) {
    const border = isSelected ? 'accent' : 'white';
    return {fill: 'liveBackground', content: 'white', halo: 'liveHalo', border};
  }
  const halo = isCluster || isSelected ? 'navyHalo' : 'transparent';
  return isSelected
    ? {fill: 'accent', content: 'onAccent', halo, border: 'white'}
    : {fill: 'navy', content: 'white', halo, border: 'white'};
}

/** The halo also leaves room for the shadow inside Android's marker bitmap. */
export function MarkerBubble({pins, isLive, isSelected}) {
  const {colors} = useTheme();
  const isCluster = pins.length > 1;
  const isLivePin = isLive && !isCluster;
  const {fill, content, halo, border} = getPalette({
    isLive,
    isSelected,
    isCluster,
  });

  return (
    <View
      collapsable={false}
      style={[styles.halo, {backgroundColor: colors[halo]}]}>
      <View
        style={[
          styles.bubble,
          isCluster && styles.cluster,
          isLivePin && styles.livePin,
          {
            backgroundColor: colors[fill],
            borderColor: colors[border],
            boxShadow: `0px 2px 4px ${colors.navyHalo}`,
          },
        ]}>
        {!isCluster && (
          <Icon
            name={getCategory(pins[0].categoryId).icon}
            size={17}
            color={content}
          />
        )}
        {(isCluster || isLivePin) && (
          <Text
            variant={isCluster ? 'bodyStrong' : 'captionStrong'}
            color={content}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}>
            {isCluster ? pins.length : 'Live now'}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {padding: 6, borderRadius: radii.pill},
  bubble: {
    minWidth: 40,
    height: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    borderWidth: 3,
    borderRadius: radii.pill,
  },
  cluster: {minWidth: 46, height: 46, paddingHorizontal: 4},
  livePin: {paddingHorizontal: 10},
});
