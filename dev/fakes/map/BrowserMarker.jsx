import {use} from 'react';
import {StyleSheet, View} from 'react-native';

import {convertPositionToPixel} from './camera';
import {CameraContext} from './CameraContext';
import {FakeMarker} from './FakeMarker';

export function BrowserMarker({position, zIndex, ...markerProps}) {
  const camera = use(CameraContext);
  const {left, top} = convertPositionToPixel(camera, position);
  // A marker outside the viewport would let focus scroll the clipped map.
  if (left < 0 || top < 0 || left > camera.width || top > camera.height) {
    return null;
  }
  return (
    <View
      style={[
        styles.marker,
        !markerProps.onPress && styles.inert,
        {left, top, zIndex},
      ]}>
      <FakeMarker {...markerProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: 'max-content',
    transform: 'translate(-50%, -50%)',
  },
  inert: {pointerEvents: 'none'},
});
