import {StyleSheet, View} from 'react-native';
import {Icon, Text, Touchable} from '../components/ui';
import {usePlatform} from '../context/PlatformContext';
import {useTheme} from '../context/ThemeContext';
import {useBarOffset} from '../hooks/useBottomInset';
import {useIsNarrowWindow} from '../hooks/useWindowSize';
import {radii, shadows, sizes, spacing} from '../theme';

export function TabBar({state, descriptors, navigation}) {
  const {Gradient} = usePlatform();
  const {colors} = useTheme();
  const barOffset = useBarOffset();
  const margin = useIsNarrowWindow() ? spacing.xs : spacing.lg;

  function handlePress(route) {
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name, route.params);
  }

  return (
    <>
      <Gradient
        colors={[colors.backgroundClear, colors.background]}
        locations={[0, 0.6]}
        style={[styles.fade, {height: barOffset + sizes.tabBar}]}
      />
      <View
        role="tablist"
        style={[
          styles.bar,
          {
            bottom: barOffset,
            left: margin,
            right: margin,
            backgroundColor: colors.surface,
          },
        ]}>
        {state.routes.map((route, index) => {
          const {title = route.name, icon} = descriptors[route.key].options;
          const isSelected = index === state.index;
          const color = isSelected ? 'onPrimary' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={title}
              aria-selected={isSelected}
              onPress={() => handlePress(route)}
              style={[
                styles.tab,
                isSelected && {backgroundColor: colors.primary},
              ]}>
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                size={22}
                color={color}
              />
              <Text
                variant="tab"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}>
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'none',
  },
  bar: {
    position: 'absolute',
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: 5,
    borderRadius: radii.pill,
    ...shadows.floating,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: radii.pill,
  },
});
