import { useAttempt } from '@/components/ui';
import type { SystemPage } from '@/phone';
import { useRuntime } from '@/runtime/useRuntime';

export function useSystemPage(): (page: SystemPage) => void {
  const { permissions } = useRuntime().phone;
  const attempt = useAttempt();
  return (page) =>
    attempt(
      permissions.openPage(page),
      'Couldn’t open that page. Find Eyot in Android’s Settings.',
    );
}
