import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import {StyleSheet, Text, View} from 'react-native';

import {useTheme} from '../../../src/context/ThemeContext';
import {BrowserMarker} from './BrowserMarker';
import {fitCameraToRegion, getCameraRegion} from './camera';
import {CameraContext} from './CameraContext';
import {drawBasemap} from './drawBasemap';
import {useCanvasGestures} from './useCanvasGestures';

const IDLE_DELAY_MS = 120;
const CANVAS_STYLE = {width: '100%', height: '100%', touchAction: 'none'};

export function BrowserMapView({
  ref,
  initialRegion,
  isInteractive = true,
  showsUserLocation,
  userPosition,
  padding,
  onRegionChangeComplete,
  onPress,
  accessibilityLabel,
  style,
  children,
}) {
  const colorScheme = useTheme().isDark ? 'dark' : 'light';
  const canvasRef = useRef(null);
  const pendingRegionRef = useRef(initialRegion);
  const [camera, setCamera] = useState(null);
  const gestureHandlers = useCanvasGestures({camera, setCamera, onPress});

  useImperativeHandle(ref, () => ({
    animateToRegion(region) {
      pendingRegionRef.current = region;
      setCamera(current => current && fitCameraToRegion(region, current));
    },
  }));

  useLayoutEffect(() => {
    if (camera) {
      drawBasemap(canvasRef.current, camera, colorScheme);
    }
  }, [camera, colorScheme]);

  const reportRegion = useEffectEvent(() =>
    onRegionChangeComplete?.(getCameraRegion(camera)),
  );
  useEffect(() => {
    const timer = camera && setTimeout(reportRegion, IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera]);

  function resizeCamera({nativeEvent}) {
    const {width, height} = nativeEvent.layout;
    if (width > 0 && height > 0) {
      setCamera(current =>
        current
          ? {...current, width, height}
          : fitCameraToRegion(pendingRegionRef.current, {width, height}),
      );
    }
  }

  return (
    <View
      testID="map"
      aria-label={accessibilityLabel}
      onLayout={resizeCamera}
      style={[styles.map, !isInteractive && styles.inert, style]}>
      {camera && (
        <CameraContext value={camera}>
          <View style={StyleSheet.absoluteFill}>
            <canvas ref={canvasRef} style={CANVAS_STYLE} {...gestureHandlers} />
          </View>
          {showsUserLocation && (
            <BrowserMarker position={userPosition}>
              <View style={styles.userDot} />
            </BrowserMarker>
          )}
          {children}
          {isInteractive && (
            <Text style={[styles.credit, {bottom: padding?.bottom ?? 0}]}>
              © OpenStreetMap contributors
            </Text>
          )}
        </CameraContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {overflow: 'hidden', userSelect: 'none'},
  inert: {pointerEvents: 'none'},
  userDot: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: '#FFFFFF',
    backgroundColor: '#1F7AFF',
    boxShadow: '0 0 0 11px #1F7AFF29',
  },
  credit: {
    position: 'absolute',
    left: 16,
    paddingVertical: 4,
    fontFamily: 'Figtree-Medium',
    fontSize: 9,
    color: '#7C88A6',
    pointerEvents: 'none',
  },
});
