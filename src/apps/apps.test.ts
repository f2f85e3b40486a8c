import { describe, expect, it } from 'vitest';

import { findDuplicateLabels, listApps, searchApps } from './list';
import { canRing, withHidden, withRules } from './switches';

const app = (label, packageName = `org.example.app${label.length}${label.codePointAt(0)}`) => ({
  label,
  packageName,
});
const labels = (apps) => apps.map(({ label }) => label);

describe('the list of apps', () => {
  it('holds each app once, by name, without Eyot', () => {
    const inputApps = [
      app('zebra'),
      app('Éclair', 'org.eclair'),
      app('Eyot', 'app.eyot'),
      app('Old name', 'org.eclair'),
      app('', 'org.unnamed'),
      app('', 'org.late'),
      app('Late\u202e\nlabel', 'org.late'),
    ];
    expect(labels(listApps(inputApps, 'app.eyot'))).toEqual([
      'Éclair',
      'Late label',
      'org.unnamed',
      'zebra',
    ]);
  });

  it('reports a label as duplicate only if different packages share it', () => {
    const inputApps = [
      app('Clock', 'org.first'),
      app('clock', 'org.second'),
      app('Mail'),
      app('Mail'),
    ];
    expect(findDuplicateLabels(listApps(inputApps, 'app.eyot'))).toEqual(new Set(['CLOCK']));
  });

  const names = [
    'Café Météo',
    'İstanbulkart',
    'Straße',
    'Łódź Bus',
    'Καιρός',
    'Jo’s E-mail',
    'C++',
  ];
  const apps = listApps([...names.map((name) => app(name)), app('Zoo', 'net.park.zoo')], '');

  it.each([
    ['CAFE', 'Café Météo'],
    [' me\u0301teo  café ', 'Café Météo'],
    ['istanbul', 'İstanbulkart'],
    ['strasse', 'Straße'],
    ['lodz', 'Łódź Bus'],
    ['καιροσ', 'Καιρός'],
    ["jo's email", 'Jo’s E-mail'],
    ['++', 'C++'],
    ['Net.Park', 'Zoo'],
  ])('finds by %j only %j', (query, label) => {
    expect(labels(searchApps(apps, query))).toEqual([label]);
  });

  it('shows all for no query, and none for a word that only packages have', () => {
    expect(searchApps(apps, ' ')).toEqual(apps);
    expect(searchApps(apps, 'example')).toEqual([]);
  });
});

describe('the switches', () => {
  const [chat, mail] = [app('Chat', 'org.chat'), app('Mail', 'org.mail')];

  it('stores a rule only for an app that has been switched off', () => {
    const off = withRules({ rules: {} }, [chat], false);
    expect(off.rules).toEqual({ 'org.chat': { label: 'Chat', showOnIsland: false } });
    expect(withRules(off, [chat, mail], true).rules).toEqual({
      'org.chat': { label: 'Chat', showOnIsland: true },
    });
  });

  it('lists a hidden app once, and leaves the others alone', () => {
    const both = withHidden({ packages: ['org.chat'] }, [chat, mail], true);
    expect(both.packages).toEqual(['org.chat', 'org.mail']);
    expect(withHidden(both, [chat], false).packages).toEqual(['org.mail']);
  });

  it('knows the dialer and the clocks', () => {
    const system = { defaultDialer: 'org.dial', clockApps: ['org.clock'] };
    const apps = [chat, app('Phone', 'org.dial'), app('Clock', 'org.clock')];
    expect(labels(apps.filter((one) => canRing(one, system)))).toEqual(['Phone', 'Clock']);
  });
});
