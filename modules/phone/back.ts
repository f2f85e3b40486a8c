import { BackHandler } from 'react-native';

import type { Unsubscribe } from '@/phone';

export function interceptBack(listener: () => void): Unsubscribe {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
