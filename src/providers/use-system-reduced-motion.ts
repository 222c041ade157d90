import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Follows the system's setting. Reanimated's hook returns only its value at launch. */
export function useSystemReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(useReducedMotion());
  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => {
      subscription.remove();
    };
  }, []);
  return isReduced;
}
