import {StyleSheet, View} from 'react-native';
import {Icon, Text, Touchable} from '../components/ui';
import {useTheme} from '../context/ThemeContext';
import {useBarOffset} from '../hooks/useBottomInset';
import {radii, shadows, sizes, spacing} from '../theme';

export function TabBar({state, descriptors, navigation}) {
  const {colors} = useTheme();
  const barOffset = useBarOffset();

  function handlePress(route) {
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {bottom: barOffset, backgroundColor: colors.surface},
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
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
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
