import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

export const CAPTION = 'Eyot on the simulated phone';

export const LABEL_FONT = readFileSync(
  createRequire(import.meta.url).resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
);
