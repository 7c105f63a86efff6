import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Whether the system asks for reduced motion. One subscription serves every component. */
export const useReducedMotion = create<boolean>((set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then(set);
  AccessibilityInfo.addEventListener('reduceMotionChanged', set);
  return false;
});
