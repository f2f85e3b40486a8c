import { expect, test } from 'vitest';

import { needsSystemFont } from './typography';

test.each(['Zoë', 'Nguyễn', 'Ελένη', 'Ольга', '−3 °C · 1.5×', 'On my way 🚲'])(
  '%s stays in Inter',
  (text) => expect(needsSystemFont(text)).toBe(false),
);

test.each(['微信', 'LINE ニュース', '카카오톡', 'مرحبا', 'שלום', 'नमस्ते', 'สวัสดี'])(
  '%s takes the system font',
  (text) => expect(needsSystemFont(text)).toBe(true),
);
