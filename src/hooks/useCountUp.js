import {useEffect, useRef, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

const MAX_STEP_COUNT = 15;
const STEP_INTERVAL_MS = 40;

/** Return a whole number that moves to `target` in steps when `target` changes. */
export function useCountUp(target) {
  const isMotionReduced = useReducedMotion();
  const [value, setValue] = useState(target);
  const valueRef = useRef(target);

  useEffect(() => {
    const start = valueRef.current;
    const stepCount = Math.min(Math.abs(target - start), MAX_STEP_COUNT);
    if (stepCount === 0 || isMotionReduced) {
      return undefined;
    }
    let stepIndex = 0;
    const timer = setInterval(() => {
      stepIndex += 1;
      valueRef.current =
        start + Math.round(((target - start) * stepIndex) / stepCount);
      setValue(valueRef.current);
      if (stepIndex === stepCount) {
        clearInterval(timer);
      }
    }, STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [target, isMotionReduced]);

  return isMotionReduced ? target : value;
}
