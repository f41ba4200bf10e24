import {useRef} from 'react';

import {convertPixelToPosition, panCamera, zoomCamera} from './camera';

const DRAG_THRESHOLD_PX = 4;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 250;

function getEventPixel({nativeEvent}) {
  return {left: nativeEvent.offsetX, top: nativeEvent.offsetY};
}

/** Return canvas handlers: drag pans, wheel and double click zoom. */
export function useCanvasGestures({camera, setCamera, onPress}) {
  const dragRef = useRef(null);

  return {
    onPointerDown(event) {
      event.currentTarget.setPointerCapture(event.pointerId);
      dragRef.current = {camera, x: event.clientX, y: event.clientY};
    },
    onPointerMove(event) {
      const drag = dragRef.current;
      if (!drag) {
        return;
      }
      const offset = [event.clientX - drag.x, event.clientY - drag.y];
      drag.hasMoved ||= Math.hypot(...offset) > DRAG_THRESHOLD_PX;
      if (drag.hasMoved) {
        setCamera(panCamera(drag.camera, ...offset));
      }
    },
    onPointerUp(event) {
      if (dragRef.current && !dragRef.current.hasMoved) {
        onPress?.(convertPixelToPosition(camera, getEventPixel(event)));
      }
      dragRef.current = null;
    },
    onWheel(event) {
      const factor = 2 ** (-event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL);
      const pixel = getEventPixel(event);
      setCamera(current => zoomCamera(current, factor, pixel));
    },
    onDoubleClick(event) {
      setCamera(zoomCamera(camera, 2, getEventPixel(event)));
    },
  };
}
