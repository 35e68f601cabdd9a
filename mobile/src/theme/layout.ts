import { useEffect, useState } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';
import { sizes } from '.';

export const useIsWide = () => useWindowDimensions().width >= sizes.wideFrom;

/** A small phone, or large text: what normally sits side by side should stack. */
export function useIsCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 360;
}

/** True until the system has answered, so nothing moves for someone who asked for stillness. */
export function useReducedMotion() {
  const [reduced, setReduced] = useState(true);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  return reduced;
}
