import {StyleSheet} from 'react-native';
import {IconButton, Row} from '../../../components/ui';

const ZOOM_STEP = 1.25;

export function CropControls({cropRef, disabled}) {
  function zoomBy(factor) {
    const state = cropRef.current.getState();
    const transform = {
      ...state,
      scale: state.scale * factor,
      translateX: state.translateX * factor,
      translateY: state.translateY * factor,
    };
    cropRef.current.setTransformState(transform, false);
  }

  // Neither change animates: Save during an animation would read a partial crop.
  const buttonProps = {variant: 'header', disabled};
  return (
    <Row style={styles.row}>
      <IconButton
        icon="refresh"
        label="Rotate"
        onPress={() => cropRef.current.rotate(false)}
        {...buttonProps}
      />
      <IconButton
        icon="remove"
        label="Zoom out"
        onPress={() => zoomBy(1 / ZOOM_STEP)}
        {...buttonProps}
      />
      <IconButton
        icon="add"
        label="Zoom in"
        onPress={() => zoomBy(ZOOM_STEP)}
        {...buttonProps}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {justifyContent: 'center'},
});
