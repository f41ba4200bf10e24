import {useId} from 'react';
import {Image, StyleSheet} from 'react-native';
import Svg, {FeColorMatrix, Filter, Image as SvgImage} from 'react-native-svg';

/** Covers its parent with the image at `uri`. */
export function FilteredImage({uri, colorMatrix}) {
  const filterId = useId();
  if (!colorMatrix) {
    return <Image aria-hidden source={{uri}} style={styles.image} />;
  }
  return (
    <Svg aria-hidden width="100%" height="100%">
      {/* The server applies the matrix to sRGB values; SVG defaults to linear. */}
      <Filter id={filterId} colorInterpolationFilters="sRGB">
        <FeColorMatrix type="matrix" values={colorMatrix.join(' ')} />
      </Filter>
      <SvgImage
        href={{uri}}
        width="100%"
        height="100%"
        preserveAspectRatio="xMidYMid slice"
        filter={`url(#${filterId})`}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  image: {width: '100%', height: '100%'},
});
