import type { Unsubscribe } from '@/phone';

/** Events for whoever listens now. Nothing is kept for later. */
export interface Channel<Event> {
  subscribe(listener: (event: Event) => unknown): Unsubscribe;
  emit(event: Event): void;
  hasListeners(): boolean;
  clear(): void;
}

export function createChannel<Event = void>(): Channel<Event> {
  const listeners = new Set<(event: Event) => unknown>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (event) => listeners.forEach((listener) => listener(event)),
    hasListeners: () => listeners.size > 0,
    clear: () => listeners.clear(),
  };
}
