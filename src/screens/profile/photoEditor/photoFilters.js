const LUMINANCE_WEIGHTS = [0.213, 0.715, 0.072];
const ALPHA_ROW = [0, 0, 0, 1, 0];

/** Build the 4x5 `feColorMatrix` values that the preview and the server share. */
function buildColorMatrix({saturation = 1, contrast = 1, gains = [1, 1, 1]}) {
  const colorRows = gains.map((gain, rowIndex) => {
    const coefficients = LUMINANCE_WEIGHTS.map((weight, columnIndex) => {
      const identity = rowIndex === columnIndex ? 1 : 0;
      return (weight + saturation * (identity - weight)) * gain * contrast;
    });
    return [...coefficients, 0, (1 - contrast) / 2];
  });
  return [...colorRows.flat(), ...ALPHA_ROW];
}

export const PHOTO_FILTERS = [
  {name: 'Original', colorMatrix: null},
  {
    name: 'Warm',
    colorMatrix: buildColorMatrix({saturation: 1.1, gains: [1.1, 1.02, 0.86]}),
  },
  {
    name: 'Cool',
    colorMatrix: buildColorMatrix({saturation: 0.85, gains: [0.88, 1, 1.12]}),
  },
  {
    name: 'Vivid',
    colorMatrix: buildColorMatrix({saturation: 1.5, contrast: 1.1}),
  },
  {name: 'Mono', colorMatrix: buildColorMatrix({saturation: 0, contrast: 1.1})},
];
