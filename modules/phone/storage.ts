import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Storage } from '@/phone';

export const storage: Storage = {
  get: (key) => AsyncStorage.getItem(key),
  async set(entries) {
    const pairs = Object.entries(entries);
    if (pairs.length > 0) await AsyncStorage.multiSet(pairs);
  },
};
