import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';

import './parts/base.css';

// One bundle serves two documents: the desk, which holds the phone, and the screen in its iframe.
async function start(root: HTMLElement): Promise<void> {
  if (location.pathname === '/baseline') return (await import('./baseline')).startBaseline(root);
  if (!window.frameElement) return (await import('./desk/start')).startDesk(root);
  // Nothing that uses Skia may be imported before it has loaded.
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  (await import('./screen/start')).startScreen(root, window.parent.desk);
}

void start(document.getElementById('root')!);
