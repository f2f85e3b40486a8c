import { cpSync, existsSync, rmSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { XML } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { appConfigSchema } from '../../modules/phone/appConfig';
import { createTempDirectory, filesUnder, read, runTool } from './project';

const MANIFEST = 'src/main/AndroidManifest.xml';
const NEVER =
  /FINE_LOCATION|BACKGROUND_LOCATION|STORAGE|READ_MEDIA|RECORD_AUDIO|CALL_LOG|QUERY_ALL/;

const projectDirectory = createTempDirectory();
afterAll(() => rmSync(projectDirectory, { recursive: true }));
const generated = path.join(projectDirectory, 'android');
const ownModules = filesUnder('modules', /expo-module\.config\.json$/).map(path.dirname);
const kotlinOf = (module) => filesUnder(`${module}/android/src/main`, /\.kt$/);
const classOf = (file) => file.split('/java/')[1].replace('.kt', '').replaceAll('/', '.');
const nameOf = (element) => element.$['android:name'];
const parse = (...parts) => XML.parseXMLAsync(read(...parts));

let app;
let linked;
let libraries;

async function autolink(command) {
  return JSON.parse(
    await runTool('expo-modules-autolinking', command, '--platform', 'android', '--json'),
  );
}

function expectClass(module, className) {
  const file = kotlinOf(module).find((candidate) => classOf(candidate) === className);
  expect(file, className).toBeDefined();
  const [, packageName, simpleName] = /(.+)\.(\w+)/.exec(className);
  expect(read(file)).toContain(`package ${packageName}\n`);
  expect(read(file)).toMatch(new RegExp(`^class ${simpleName}\\b`, 'm'));
}

beforeAll(async () => {
  for (const part of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(part, path.join(projectDirectory, part), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  await runTool('expo', 'prebuild', projectDirectory, '--platform', 'android', '--no-install');
  app = (await parse(generated, 'app', MANIFEST)).manifest;

  linked = (await autolink('resolve')).modules.flatMap((module) => module.projects);
  const community = Object.values((await autolink('react-native-config')).dependencies);
  const manifests = [...linked, ...community.map(({ platforms }) => platforms.android)]
    .map(({ sourceDir }) => path.join(sourceDir, MANIFEST))
    .filter(existsSync);
  libraries = await Promise.all(manifests.map(async (file) => (await parse(file)).manifest));
});

describe.each(ownModules)('%s', (module) => {
  const main = `${module}/android/src/main`;

  test('is autolinked with each of its modules and packages', () => {
    const project = linked.find(({ name }) => name === path.basename(module));
    const extending = (parent) =>
      kotlinOf(module)
        .filter((file) => parent.test(read(file)))
        .map(classOf)
        .sort();
    const modules = project.modules.map(({ classifier }) => classifier);
    expect(modules.sort()).toEqual(extending(/ : Module\(\)/));
    expect(project.packages.sort()).toEqual(extending(/ : (Expo)?Package\b/));
    for (const className of [...modules, ...project.packages]) expectClass(module, className);
    for (const [, needed] of read(module, 'android/build.gradle').matchAll(/project\(':(.+)'\)/g)) {
      expect(linked.map(({ name }) => name)).toContain(needed);
    }
  });

  test('declares exactly the services and activities that it has', async () => {
    const application = (await parse(module, 'android', MANIFEST)).manifest.application?.[0];
    const services = application?.service ?? [];
    const declared = [...services, ...(application?.activity ?? [])].map(nameOf);
    const written = kotlinOf(module).filter((file) =>
      / : \w*(Service|Activity)\(\)/.test(read(file)),
    );
    expect(declared.sort()).toEqual(written.map(classOf).sort());
    for (const className of declared) expectClass(module, className);
    for (const { $ } of services) expect($['android:permission']).toMatch(/\.BIND_/);
  });

  test('has exactly the resources that it uses', () => {
    const used = filesUnder(main, /\.(kt|xml)$/).flatMap((file) =>
      [...read(file).matchAll(/(?:"@|(?<![\w.])R\.)(\w+)[/.](\w+)/g)].map(
        ([, kind, name]) => `${kind}/${name}`,
      ),
    );
    const held = filesUnder(`${main}/res`, /\.\w+$/).flatMap((file) => {
      const [, kind, name] = /res\/([a-z]+)[^/]*\/(\w+)/.exec(file);
      if (kind !== 'values') return `${kind}/${name}`;
      return [...read(file).matchAll(/<(\w+) name="(\w+)"/g)].map(
        (value) => `${value[1]}/${value[2]}`,
      );
    });
    expect(new Set(used)).toEqual(new Set(held));
  });
});

test('the permissions, with those of every library, are exactly the documented ones', () => {
  const asked = [app, ...libraries].flatMap((manifest) => manifest['uses-permission'] ?? []);
  const blocked = asked.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
  const merged = asked.map(nameOf).filter((name) => !blocked.includes(name));
  const section = /^## Permissions$([^]+?)^## /m.exec(read('docs/android.md'))[1];
  const documented = [...section.matchAll(/^\| `(\w+)`/gm)].map(([, name]) => name);

  expect(new Set(merged.map((name) => name.split('.').pop()))).toEqual(new Set(documented));
  expect(merged.filter((name) => NEVER.test(name))).toEqual([]);
});

test('the accessibility service asks for two kinds of event and no capability', async () => {
  const xml = await parse('modules/eyot-overlay/android/src/main/res/xml/eyot_island_service.xml');
  const settings = xml['accessibility-service'].$;
  expect(settings['android:accessibilityEventTypes']).toBe(
    'typeWindowStateChanged|typeNotificationStateChanged',
  );
  expect(settings).not.toHaveProperty('android:accessibilityFlags');
  expect(Object.values(settings)).not.toContain('true');
});

test('the app needs Android 11, is not backed up, and gets Back as a key', () => {
  expect(read(generated, 'gradle.properties')).toContain('android.minSdkVersion=30');
  expect(app.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:enableOnBackInvokedCallback': 'false',
  });
});

test('the link in the lost-permission notice leads to a screen of the app', () => {
  const kotlin = kotlinOf('modules/eyot-permissions')
    .map((file) => read(file))
    .join('');
  const [, scheme, route] = /ONBOARDING_LINK = "(\w+):\/\/(\w+)"/.exec(kotlin);
  expect(read(generated, 'app', MANIFEST)).toContain(`android:scheme="${scheme}"`);
  expect(filesUnder('src/app', new RegExp(`/${route}(/index)?\\.tsx$`))).toHaveLength(1);
});

test('the entry registers the surface that the service starts', () => {
  const kotlin = kotlinOf('modules/eyot-overlay')
    .map((file) => read(file))
    .join('');
  const [, surface] = /SURFACE_NAME = "(\w+)"/.exec(kotlin);
  expect(read('index.ts')).toContain(`registerComponent('${surface}'`);
});

test('Reanimated keeps settled styles itself, since no timer runs to hand them to React', () => {
  const flag = 'FORCE_REACT_RENDER_FOR_SETTLED_ANIMATIONS';
  const known = read('node_modules/react-native-reanimated/src/featureFlags/staticFlags.json');
  expect(JSON.parse(known)).toHaveProperty(flag);
  expect(
    JSON.parse(read(projectDirectory, 'package.json')).reanimated.staticFeatureFlags[flag],
  ).toBe(false);
});

test('releases are signed from the environment, and the launcher has a themed icon', () => {
  expect(read(generated, 'app/build.gradle')).toMatch(/signingConfigs\.debug[^]+EYOT_KEYSTORE/);
  expect(read(generated, 'app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain(
    '<monochrome',
  );
});

test('the app config holds what the phone reads at its start', () => {
  const { android } = appConfigSchema.parse(JSON.parse(read('app.json')).expo);
  expect(read(generated, 'app/build.gradle')).toContain(`applicationId '${android.package}'`);
});
