import {Image, StyleSheet, useWindowDimensions} from 'react-native';

const PATTERN_ASPECT_RATIO = 1170 / 1890;

/** The line-icon pattern, at one scale whatever the height of its parent. */
export function HeaderPattern() {
  const {width} = useWindowDimensions();
  return (
    <Image
      aria-hidden
      source={require('../../assets/images/header-pattern.png')}
      style={[styles.pattern, {width, height: width / PATTERN_ASPECT_RATIO}]}
    />
  );
}

const styles = StyleSheet.create({
  pattern: {position: 'absolute', top: 0, left: 0},
});
