import {StyleSheet, View} from 'react-native';
import {Icon, Text} from '../../components/ui';
import {useTheme} from '../../context/ThemeContext';
import {getCategory} from '../../data/categories';
import {radii} from '../../theme';

const MAX_FONT_SCALE = 1.2;

function getPalette({isLive, isSelected, isVenue}) {
  if (isLive) {
    const border = isSelected ? 'accent' : 'white';
    return {fill: 'liveBackground', content: 'white', halo: 'liveHalo', border};
  }
  const halo = isVenue && !isSelected ? 'transparent' : 'navyHalo';
  return isSelected
    ? {fill: 'accent', content: 'onAccent', halo, border: 'white'}
    : {fill: 'navy', content: 'white', halo, border: 'white'};
}

/**
 * One venue shows the category of its first event, and a cluster of venues its
 * event count. The halo keeps shadow and badge inside Android's marker bitmap.
 */
export function MarkerBubble({cluster, isSelected, isCompact}) {
  const {colors} = useTheme();
  const {pins, isLive, expansionZoom} = cluster;
  const isVenue = expansionZoom === null;
  const {fill, content, halo, border} = getPalette({
    isLive,
    isSelected,
    isVenue,
  });
  const isLiveVenue = isVenue && isLive;
  const isWide = isLiveVenue && !isCompact;

  return (
    <View
      collapsable={false}
      style={[styles.halo, {backgroundColor: colors[halo]}]}>
      <View
        style={[
          styles.bubble,
          !isVenue && styles.cluster,
          isWide && styles.wide,
          {
            backgroundColor: colors[fill],
            borderColor: colors[border],
            boxShadow: `0px 2px 4px ${colors.navyHalo}`,
          },
        ]}>
        {isVenue && (
          <Icon
            name={getCategory(pins[0].categoryId).icon}
            size={17}
            color={content}
          />
        )}
        {(isWide || !isVenue) && (
          <Text
            variant={isVenue ? 'captionStrong' : 'bodyStrong'}
            color={content}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {isVenue ? 'Live now' : pins.length}
          </Text>
        )}
      </View>
      {isLiveVenue && isCompact && (
        <View style={[styles.tag, {backgroundColor: colors[fill]}]}>
          <Text
            variant="tab"
            color={content}
            allowFontScaling={false}
            style={styles.tagText}>
            Live now
          </Text>
        </View>
      )}
      {isVenue && pins.length > 1 && (
        <View
          style={[
            styles.badge,
            {backgroundColor: colors.white, borderColor: colors[fill]},
          ]}>
          <Text variant="tab" color="navy" allowFontScaling={false}>
            {pins.length}
          </Text>
        </View>
      )}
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
  wide: {paddingHorizontal: 10},
  tag: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    borderRadius: radii.pill,
  },
  tagText: {fontSize: 10},
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderWidth: 1.5,
    borderRadius: radii.pill,
  },
});
