import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticMeaning, Haptics } from '@/phone';

/** These drive the vibrator itself. Android's view haptics need an Activity, and the island has none. */
const EFFECTS: Record<HapticMeaning, () => Promise<void>> = {
  expand: () => impactAsync(ImpactFeedbackStyle.Medium),
  select: selectionAsync,
  toggle: () => impactAsync(ImpactFeedbackStyle.Light),
  confirm: () => notificationAsync(NotificationFeedbackType.Success),
  refuse: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: Haptics = { play: (meaning) => void EFFECTS[meaning]() };
