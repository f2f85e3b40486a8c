import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { Text } from 'react-native';
import { createStore, useStore } from 'zustand';

declare global {
  interface Window {
    changeBareText(): void;
  }
}

const changes = createStore(() => 0);

function BareText(): ReactNode {
  return <Text testID="bare-text">{useStore(changes)}</Text>;
}

/** The least that can show an event, for the benchmark to compare the island with. */
export function startBaseline(root: HTMLElement): void {
  window.changeBareText = () => changes.setState((count) => count + 1);
  createRoot(root).render(<BareText />);
}
