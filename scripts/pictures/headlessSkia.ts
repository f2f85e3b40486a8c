import { createRequire } from 'node:module';

import type { SkiaApi } from '@/borders/outline';

const load = createRequire(import.meta.url);

/** Skia with no screen, by the entry points that it documents for Node. */
export async function headlessSkia(): Promise<SkiaApi> {
  await load('@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb').LoadSkiaWeb();
  return load('@shopify/react-native-skia/lib/commonjs/headless').getSkiaExports().Skia;
}
