import type { HapticMeaning } from '@/phone';
import { useRuntime } from '@/runtime/useRuntime';

export function useHaptics(): (meaning: HapticMeaning) => void {
  const { phone } = useRuntime();
  return (meaning) => phone.haptics.play(meaning);
}
