import type { Stores } from './index';
import { lookOf, sameLook, type Look } from './look';
import { MOST_PRESETS, newNameSchema, type Preset } from './presets';
import type { Settings } from './settings';

/** The current look and the saved ones. */
export interface Looks {
  look: Look;
  activePresetId: string | null;
  presets: Preset[];
}

export const NO_ROOM_FOR_A_PRESET = `Eyot keeps ${MOST_PRESETS} presets at most. Delete one to make room.`;

export function looksOf(settings: Settings, presets: Preset[]): Looks {
  return { look: lookOf(settings), activePresetId: settings.activePresetId, presets };
}

/** Applies one of the changes below, whose parts are stored together. Returns what was before. */
export function changeLooks(
  stores: Pick<Stores, 'settings' | 'presets'>,
  change: (looks: Looks) => Looks,
): Looks {
  const before = looksOf(stores.settings.getState(), stores.presets.getState().presets);
  const { look, activePresetId, presets } = change(before);
  stores.presets.setState({ presets });
  stores.settings.setState({ ...look, activePresetId });
  return before;
}

export function activePreset({ presets, activePresetId }: Omit<Looks, 'look'>): Preset | undefined {
  return presets.find(({ id }) => id === activePresetId);
}

/** Whether the current look has moved away from the active preset. */
export function isEdited(looks: Looks): boolean {
  const active = activePreset(looks);
  return active !== undefined && !sameLook(active.settingsSnapshot, looks.look);
}

function withPreset(looks: Looks, id: string | null, change: Partial<Preset>): Looks {
  const presets = looks.presets.map((one) => (one.id === id ? { ...one, ...change } : one));
  return { ...looks, presets };
}

/** Saves the current look as a new preset, which becomes the active one. */
export function createPreset(looks: Looks, name: string, id: string, now: number): Looks {
  if (looks.presets.length >= MOST_PRESETS) throw new RangeError(NO_ROOM_FOR_A_PRESET);
  const preset: Preset = {
    id,
    name: newNameSchema(looks.presets).parse(name),
    settingsSnapshot: looks.look,
    createdAt: now,
    updatedAt: now,
  };
  return { ...looks, activePresetId: id, presets: [...looks.presets, preset] };
}

export function renamePreset(looks: Looks, id: string, name: string, now: number): Looks {
  const others = looks.presets.filter((preset) => preset.id !== id);
  return withPreset(looks, id, { name: newNameSchema(others).parse(name), updatedAt: now });
}

/** The current look stays, even if it came from this preset. */
export function deletePreset({ look, activePresetId, presets }: Looks, id: string): Looks {
  return {
    look,
    activePresetId: activePresetId === id ? null : activePresetId,
    presets: presets.filter((preset) => preset.id !== id),
  };
}

export function activatePreset(looks: Looks, id: string): Looks {
  const preset = activePreset({ ...looks, activePresetId: id });
  return preset ? { ...looks, look: preset.settingsSnapshot, activePresetId: id } : looks;
}

/** Goes back to the look from `before` an activation, and to its preset if that still exists. */
export function undoActivation({ presets }: Looks, before: Looks): Looks {
  return { ...before, presets, activePresetId: activePreset({ ...before, presets })?.id ?? null };
}

/** Changes the current look, and also the active preset if there is one. */
export function saveLook(looks: Looks, edited: Look, now: number): Looks {
  const look = lookOf(edited);
  const saved = { settingsSnapshot: look, updatedAt: now };
  return withPreset({ ...looks, look }, looks.activePresetId, saved);
}
