import {useEffect, useImperativeHandle, useState} from 'react';
import {View} from 'react-native';

/**
 * A map without geometry, for Jest. Its host view has the current `region`,
 * and takes `fireEvent(map, 'regionChangeComplete', region)` and
 * `fireEvent(map, 'press', position)`.
 */
export function FakeMapView({ref, initialRegion, ...viewProps}) {
  const [region, setRegion] = useState(initialRegion);
  const {onRegionChangeComplete} = viewProps;

  useImperativeHandle(ref, () => ({animateToRegion: setRegion}), []);
  useEffect(() => {
    onRegionChangeComplete?.(region);
    // The callback reports region changes only, as on a phone.
    // eslint-disable-next-line react-hooks/exhaustive-deps
  }, [region]);

  return <View testID="map" region={region} {...viewProps} />;
}
