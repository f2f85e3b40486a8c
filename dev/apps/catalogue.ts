import type { InstalledApp } from '@/phone';

import type { GlyphName } from '../art/glyphs';
import { CLOCK_PACKAGE, DIALER_PACKAGE, OWN_PACKAGE } from '../phone/state';

export const PACKAGES = {
  eyot: OWN_PACKAGE,
  dialer: DIALER_PACKAGE,
  clock: CLOCK_PACKAGE,
  messages: 'com.google.android.apps.messaging',
  signal: 'org.thoughtcrime.securesms',
  whatsApp: 'com.whatsapp',
  player: 'org.example.player',
  maps: 'com.google.android.apps.maps',
  game: 'org.example.game',
  recorder: 'com.android.systemui',
  settings: 'com.android.settings',
} as const;

export interface CatalogueApp extends InstalledApp {
  glyph: GlyphName;
  colour: string;
}

const ROWS: [packageName: string, label: string, glyph: GlyphName, colour: string][] = [
  [PACKAGES.eyot, 'Eyot', 'toggle', '#22335c'],
  [PACKAGES.dialer, 'Phone', 'call', '#1a9e5c'],
  [PACKAGES.clock, 'Clock', 'alarm', '#e8891c'],
  [PACKAGES.messages, 'Messages', 'chatbubble', '#2f7bf6'],
  [PACKAGES.signal, 'Signal', 'chatbubble-ellipses', '#4a56e2'],
  [PACKAGES.whatsApp, 'WhatsApp', 'chatbubbles', '#1faa59'],
  [PACKAGES.player, 'Player', 'musical-notes', '#e8486b'],
  [PACKAGES.maps, 'Maps', 'navigate', '#1d7be0'],
  [PACKAGES.game, 'Starfall', 'game-controller', '#7b46d9'],
  [PACKAGES.recorder, 'Recorder', 'radio-button-on', '#d93a3a'],
  [PACKAGES.settings, 'Settings', 'settings', '#5b6781'],
  ['org.telegram.messenger', 'Telegram', 'paper-plane', '#2a9ed8'],
  ['im.vector.app', 'Element', 'aperture', '#0d9f78'],
  ['io.element.android.x', 'Element X', 'aperture', '#27786a'],
  ['eu.siacs.conversations', 'Conversations', 'chatbox-ellipses', '#43903f'],
  ['com.viber.voip', 'Viber', 'call', '#7360f2'],
  ['net.thunderbird.android', 'Thunderbird', 'mail', '#1769c9'],
  ['io.heckel.ntfy', 'ntfy', 'terminal', '#338574'],
  ['net.osmand.plus', 'OsmAnd+', 'location', '#e87a12'],
  ['app.organicmaps', 'Organic Maps', 'leaf', '#237a3e'],
  ['app.vela', 'Vela Maps', 'compass', '#168a9e'],
  ['com.waze', 'Waze', 'car', '#22a5cf'],
  ['com.bnyro.clock', 'Clock You', 'time', '#6678d1'],
  ['com.vicolo.chrono', 'Chrono', 'hourglass', '#1597a8'],
  ['org.nsh07.pomodoro', 'Tomato', 'timer', '#dd4b39'],
  ['org.fossify.calendar', 'Calendar', 'calendar', '#2c8c4a'],
  ['com.bnyro.recorder', 'Record You', 'mic', '#b8475f'],
  ['com.orpheusdroid.screenrecorder', 'ScreenCam', 'videocam', '#d9622b'],
  ['org.schabi.newpipe', 'NewPipe', 'play', '#c92a2a'],
  ['io.homeassistant.companion.android', 'Home Assistant', 'home', '#1b9cd1'],
  ['org.kde.kdeconnect_tp', 'KDE Connect', 'laptop', '#44536b'],
  ['com.nutomic.syncthingandroid', 'Syncthing', 'sync', '#1289bd'],
  ['org.example.bank', 'Bank', 'card', '#1f6f63'],
  ['org.example.books', 'Books', 'book', '#c9701f'],
  ['org.example.browser', 'Browser', 'globe', '#3a6fd8'],
  ['org.example.calculator', 'Calculator', 'calculator', '#505a70'],
  ['org.example.camera', 'Camera', 'camera', '#3d4659'],
  ['org.example.ferries', 'Ferry Times', 'boat', '#157fa3'],
  ['org.example.files', 'Files', 'folder', '#3f83e0'],
  ['org.example.fitness', 'Fitness', 'fitness', '#dd3f6c'],
  ['org.example.notes', 'Notes', 'document-text', '#cf9611'],
  ['org.example.photos', 'Photos', 'images', '#c24bb0'],
  ['org.example.podcasts', 'Podcasts', 'radio', '#8a47d1'],
  ['org.example.recipes', 'Recipes', 'restaurant', '#d1572c'],
];

const CATALOGUE = new Map<string, CatalogueApp>(
  ROWS.map(([packageName, label, glyph, colour]) => [
    packageName,
    { packageName, label, glyph, colour },
  ]),
);

export const USUAL_APP_COUNT = CATALOGUE.size;

export function findApp(packageName: string): CatalogueApp | undefined {
  return CATALOGUE.get(packageName.replace(/\.copy\d+$/, ''));
}

/** The catalogue, followed by as many numbered copies as it takes. */
export function installedApps(count: number = USUAL_APP_COUNT): InstalledApp[] {
  return Array.from({ length: count }, (_, index) => {
    const [packageName, label] = ROWS[index % ROWS.length]!;
    const copy = Math.floor(index / ROWS.length) + 1;
    if (copy === 1) return { packageName, label };
    return { packageName: `${packageName}.copy${copy}`, label: `${label} ${copy}` };
  });
}
