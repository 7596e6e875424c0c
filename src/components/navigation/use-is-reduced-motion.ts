import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reanimated has the same hook, but using it here would load that library before the first frame. */
export function useIsReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReduced,
    );
    return () => subscription.remove();
  }, []);
  return isReduced;
}
