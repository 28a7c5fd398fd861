import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Returns whether the phone asks for reduced motion, and true until that is known. */
export const useReducedMotion = () => {
  const [isReduced, setIsReduced] = useState(true);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReduced,
    );
    return () => subscription.remove();
  }, []);
  return isReduced;
};
