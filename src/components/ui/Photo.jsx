import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePlatform} from '../../context/PlatformContext';
import {useTheme} from '../../context/ThemeContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import {radii} from '../../theme';
import {Icon} from './Icon';

/** A cached remote image. With `size` it is a rounded square thumbnail. */
export function Photo({uri, size, resizeMode = 'cover', style, children}) {
  const {CachedImage} = usePlatform();
  const {colors} = useTheme();
  const isOnline = useIsOnline();
  const [failure, setFailure] = useState(null);
  // An image that failed offline is loaded again once the connection returns.
  const hasFailed = failure?.uri === uri && failure?.isOnline === isOnline;

  return (
    <View
      style={[
        styles.frame,
        {backgroundColor: colors.surfaceVariant},
        size && {width: size, height: size, borderRadius: radii.field},
        style,
      ]}>
      {uri && !hasFailed ? (
        <CachedImage
          uri={uri}
          resizeMode={resizeMode}
          onError={() => setFailure({uri, isOnline})}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View style={[StyleSheet.absoluteFill, styles.fallback]}>
          <Icon name="image-outline" size={24} color="textSecondary" />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
  fallback: {alignItems: 'center', justifyContent: 'center'},
});
