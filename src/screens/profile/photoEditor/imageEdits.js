function clampFraction(value) {
  return Math.min(1, Math.max(0, value));
}

/**
 * Convert CropZoom's result, which is in pixels of the rotated image, into the
 * `edits` of an upload, whose crop is in fractions of that image.
 */
export function buildImageEdits(image, {crop, context}, colorMatrix) {
  const rotation = (Math.round(context.rotationAngle / 90) * 90) % 360;
  const isSideways = rotation % 180 !== 0;
  const width = isSideways ? image.height : image.width;
  const height = isSideways ? image.width : image.height;
  return {
    rotation,
    crop: {
      left: clampFraction(crop.originX / width),
      top: clampFraction(crop.originY / height),
      width: clampFraction(crop.width / width),
      height: clampFraction(crop.height / height),
    },
    colorMatrix,
  };
}
