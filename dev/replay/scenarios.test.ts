import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';

import { replay } from './index';

const scenarios = readFileSync(new URL('../cases/scenarios.jsonl', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

it.each(scenarios)('$id: $about', async ({ steps }) => {
  const views = await replay(steps);
  views.forEach((view, index) => {
    const { shows, hides, offers, withholds, ...exactly } = steps[index].expect ?? {};
    const step = `step ${index + 1}`;
    const text = view.text.replaceAll('’', "'");
    expect(view, step).toMatchObject(exactly);
    shows?.forEach((part) => expect(text, step).toContain(part));
    hides?.forEach((part) => expect(text, step).not.toContain(part));
    offers?.forEach((button) => expect(view.buttons, step).toContain(button));
    withholds?.forEach((button) => expect(view.buttons, step).not.toContain(button));
  });
});
