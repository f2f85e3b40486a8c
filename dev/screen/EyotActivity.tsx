import { router, type Href } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import type { Runtime } from '@/runtime';
import { AppRoot } from '@/runtime/AppRoot';

import { useDesk } from '../parts/useDesk';
import type { Insets } from '../phone/screen';

interface EyotActivityProps extends Insets {
  starting: Promise<Runtime>;
}

function back(): boolean {
  const possible = router.canGoBack();
  if (possible) router.back();
  return possible;
}

export function EyotActivity({ starting, top, right, bottom, left }: EyotActivityProps): ReactNode {
  const { process } = useDesk();

  useEffect(() => process.setState({ back }), [process]);
  useEffect(
    () =>
      process.subscribe(({ link }) => {
        if (link === null) return;
        process.setState({ link: null });
        router.navigate(link as Href);
      }),
    [process],
  );

  return <AppRoot starting={starting} insets={{ top, right, bottom, left }} />;
}
