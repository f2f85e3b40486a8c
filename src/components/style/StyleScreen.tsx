import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { borderMoves, borderStyle } from '@/borders/catalogue';
import { PREVIEW_HEIGHTS, PreviewCard } from '@/components/preview/PreviewCard';
import { ACCENT_NAMES, THEME_NAMES } from '@/components/theme/names';
import { Card, LinkRow, Screen, Section, Segmented } from '@/components/ui';
import { useRuntime } from '@/runtime/useRuntime';
import type { Look } from '@/stores/look';
import { activePreset, isEdited, type Looks } from '@/stores/presetChanges';

const STATES = [
  { value: 'compact', label: 'Compact' },
  { value: 'expanded', label: 'Expanded' },
] as const;

function describeBorder({ borderStyleId, borderSpeed, borderThicknessDp }: Look): string {
  const speed = borderMoves(borderStyleId) ? ` · ${borderSpeed.toFixed(1)}×` : '';
  return `${borderStyle(borderStyleId).name}${speed} · ${borderThicknessDp} dp`;
}

function describePresets(looks: Looks): string {
  const active = activePreset(looks);
  if (active) return isEdited(looks) ? `${active.name} · edited` : active.name;
  return looks.presets.length > 0 ? `${looks.presets.length} saved` : 'None saved yet';
}

export function StyleScreen(): ReactNode {
  const { stores } = useRuntime();
  const look = useStore(stores.settings);
  const { presets } = useStore(stores.presets);
  const { theme, accent } = useStore(stores.theme);
  const [state, setState] = useState<(typeof STATES)[number]['value']>('expanded');

  return (
    <Screen
      title="Style"
      lead={<PreviewCard look={look} state={state} height={PREVIEW_HEIGHTS.expanded} />}
    >
      <Segmented label="Preview" options={STATES} value={state} onChange={setState} />
      <Section title="Island">
        <Card divided>
          <LinkRow
            icon="resize"
            title="Appearance"
            subtitle={`${look.style === 'newer' ? 'Newer' : 'Older'} · ${look.widthDp} × ${look.heightDp} dp`}
            onPress={() => router.navigate('/appearance')}
          />
          <LinkRow
            icon="sparkles"
            title="Borders"
            subtitle={describeBorder(look)}
            onPress={() => router.navigate('/borders')}
          />
          <LinkRow
            icon="bookmark"
            title="Presets"
            subtitle={describePresets({ look, presets, activePresetId: look.activePresetId })}
            onPress={() => router.navigate('/presets')}
          />
        </Card>
      </Section>
      <Section title="App">
        <Card>
          <LinkRow
            icon="contrast"
            title="Theme"
            subtitle={`${THEME_NAMES[theme]} · ${ACCENT_NAMES[accent]}`}
            onPress={() => router.navigate('/theme')}
          />
        </Card>
      </Section>
    </Screen>
  );
}
