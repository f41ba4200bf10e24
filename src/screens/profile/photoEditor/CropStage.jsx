import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {CropZoom} from 'react-native-zoom-toolkit';
import {useTheme} from '../../../context/ThemeContext';
import {spacing} from '../../../theme';
import {FilteredImage} from './FilteredImage';

const MAX_SCALE = 4;

/** The image under a round crop mask. `ref` receives CropZoom's methods. */
export function CropStage({ref, image, colorMatrix, width, height}) {
  const {colors} = useTheme();
  const diameter = Math.min(width, height) - 2 * spacing.xl;
  const radius = diameter / 2;
  const cropSize = useMemo(
    () => ({width: diameter, height: diameter}),
    [diameter],
  );
  const resolution = useMemo(
    () => ({width: image.width, height: image.height}),
    [image],
  );
  const rectanglePath = `M0 0H${width}V${height}H0Z`;
  const circlePath = `M${width / 2 - radius} ${height / 2}a${radius} ${radius} 0 1 0 ${diameter} 0a${radius} ${radius} 0 1 0 ${-diameter} 0Z`;

  return (
    <View
      accessible
      role="img"
      aria-label="Photo crop area"
      style={[styles.stage, {width, height}]}>
      <CropZoom
        ref={ref}
        cropSize={cropSize}
        resolution={resolution}
        maxScale={MAX_SCALE}
        panMode="clamp"
        scaleMode="clamp">
        <FilteredImage uri={image.uri} colorMatrix={colorMatrix} />
      </CropZoom>
      <View style={[StyleSheet.absoluteFill, styles.mask]}>
        <Svg width={width} height={height}>
          <Path
            d={rectanglePath + circlePath}
            fill={colors.backdrop}
            fillRule="evenodd"
          />
          <Circle
            cx={width / 2}
            cy={height / 2}
            r={radius}
            fill="none"
            stroke={colors.onImage}
            strokeWidth={2}
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {overflow: 'hidden'},
  mask: {pointerEvents: 'none'},
});
