import type { Desk } from '../desk/desk';
import { appOpen } from '../phone/state';

function closeModal(): boolean {
  if (!document.querySelector('[aria-modal="true"]')) return false;
  document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
  return true;
}

/** Offers Back to each window in turn, from the top. If none wants it, the app closes. */
export function goBack({ sim, apps: { system }, process }: Desk): void {
  if (sim.pressBack() || system.back()) return;
  if (
    appOpen(sim.state.getState()) &&
    (closeModal() || sim.dispatchBackToApp() || process.getState().back?.())
  )
    return;
  system.launch(null);
}
