import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { borderMoves, borderStyle } from '@/borders/catalogue';
import { PreviewCard } from '@/components/preview/PreviewCard';
import { ACCENT_NAMES, THEME_NAMES } from '@/components/theme/names';
import { Card, LinkRow, Screen, Section } from '@/components/ui';
import { useRuntime } from '@/runtime/useRuntime';
import type { Look } from '@/stores/look';
import { activePreset, isEdited, type Looks } from '@/stores/presetChanges';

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

  return (
    <Screen title="Style">
      <PreviewCard look={look} />
      <Section title="Island">
        <Card divided>
          <LinkRow
            icon="resize"
            title="Appearance"
            subtitle={`${look.style === 'newer' ? 'Newer' : 'Older'} · ${look.widthDp} × ${look.heightDp} dp`}
            onPress={() => router.navigate('./appearance')}
          />
          <LinkRow
            icon="sparkles"
            title="Borders"
            subtitle={describeBorder(look)}
            onPress={() => router.navigate('./borders')}
          />
          <LinkRow
            icon="bookmark"
            title="Presets"
            subtitle={describePresets({ look, presets, activePresetId: look.activePresetId })}
            onPress={() => router.navigate('./presets')}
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
