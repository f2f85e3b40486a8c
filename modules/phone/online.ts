import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Source } from '@/phone';

const isOnline = ({ isConnected }: NetworkState): boolean => isConnected === true;

export const online: Source<boolean> = {
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
    return () => subscription.remove();
  },
  // Not knowing must not stop Eyot from starting, and a request will soon find out.
  read: () => getNetworkStateAsync().then(isOnline, () => true),
};
