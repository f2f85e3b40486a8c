import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { addReleaseSigning } from './withReleaseSigning';

const TEMPLATE = `android {
    buildTypes {
        release {
            signingConfig signingConfigs.debug
        }
    }
}

dependencies {
}
`;
const signed = addReleaseSigning(TEMPLATE);

test('the release key is set after the debug key, so that it wins', () => {
  expect(signed).toMatch(/signingConfigs\.debug[^]*release\.signingConfig = eyotKey/);
});

test('a second prebuild changes nothing', () => {
  expect(addReleaseSigning(signed)).toBe(signed);
});

test('a build file of an unknown shape is refused, not left with the debug key', () => {
  expect(() => addReleaseSigning('android {}')).toThrow(/dependencies/);
});

test('the guide names exactly the variables that Gradle reads', () => {
  const variablesIn = (text) => new Set(text.match(/EYOT_[A-Z_]+/g));
  expect(variablesIn(readFileSync('docs/android.md', 'utf8'))).toEqual(variablesIn(signed));
});
