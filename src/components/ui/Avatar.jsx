import {StyleSheet, View} from 'react-native';
import {usePlatform} from '../../context/PlatformContext';
import {avatarColors, radii} from '../../theme';
import {getInitials} from '../../utils/text';
import {Text} from './Text';

function getAvatarColor(name) {
  const checksum = [...name].reduce(
    (sum, character) => sum + character.codePointAt(0),
    0,
  );
  return avatarColors[checksum % avatarColors.length];
}

/** The initials show while `photoUrl` loads, and when there is none. */
export function Avatar({name, photoUrl, size = 44, style}) {
  const {CachedImage} = usePlatform();
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {width: size, height: size, backgroundColor: getAvatarColor(name)},
        style,
      ]}>
      <Text
        variant="bodyStrong"
        color="onAccent"
        allowFontScaling={false}
        style={{fontSize: size * 0.36, lineHeight: size * 0.5}}>
        {getInitials(name)}
      </Text>
      {photoUrl ? (
        <CachedImage
          uri={photoUrl}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
});
