import { useSnackbar } from '@/components/ui';
import { useRuntime } from '@/runtime/useRuntime';

/** Says that something is saved only once it is. A failed write has its own banner. */
export function useSaySaved(): (message: string) => void {
  const { saving } = useRuntime().stores;
  const say = useSnackbar();
  return (message) => void saving.flush().then((saved) => saved && say(message));
}
