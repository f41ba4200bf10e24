import {buildImageEdits} from '../../../src/screens/profile/photoEditor/imageEdits';

const IMAGE = {width: 400, height: 300};

test('the crop is sent as fractions of the rotated image', () => {
  const cropResult = {
    crop: {originX: -0.001, originY: 100, width: 300, height: 300},
    context: {rotationAngle: 269.99999},
  };

  expect(buildImageEdits(IMAGE, cropResult, null)).toEqual({
    rotation: 270,
    crop: {left: 0, top: 0.25, width: 1, height: 0.75},
    colorMatrix: null,
  });
});
