import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { UnsavedPrompt } from '@/components/editing/UnsavedPrompt';
import { useLooks } from '@/components/editing/useLooks';
import { useSaySaved } from '@/components/editing/useSaySaved';
import { PreviewCard } from '@/components/preview/PreviewCard';
import {
  Button,
  Card,
  Screen,
  Section,
  Segmented,
  SliderRow,
  SwitchRow,
  Text,
  useSnackbar,
} from '@/components/ui';
import { fitToCamera } from '@/island/fitToCamera';
import { isLandscape } from '@/island/queue/conditions';
import { useRuntime } from '@/runtime/useRuntime';
import { DEFAULT_LOOK, LOOK_RANGES, sameLook, type Look } from '@/stores/look';
import { activePreset, changeLooks, saveLook } from '@/stores/presetChanges';

import { ColourRows } from './ColourRows';

const STYLES = [
  { value: 'older', label: 'Older' },
  { value: 'newer', label: 'Newer' },
] as const;

function inDp(value: number): string {
  return `${value} dp`.replace('-', '−');
}

export function AppearanceScreen(): ReactNode {
  const { phone, facts, stores } = useRuntime();
  const screen = useStore(facts.screen);
  const saved = useLooks();
  const [edits, setEdits] = useState<Partial<Look>>({});
  const [expanded, setExpanded] = useState(false);
  const say = useSnackbar();
  const saySaved = useSaySaved();
  const look = { ...saved.look, ...edits };
  const preset = activePreset(saved);

  function edit(change: Partial<Look>): void {
    setEdits((before) => ({ ...before, ...change }));
  }

  function fit(): void {
    if (isLandscape(screen)) return say('Turn the phone upright to fit the island to its camera');
    edit(fitToCamera(look, screen));
    say(screen.cutout ? 'Fitted to the camera' : 'Centred, as this screen has no camera cutout');
  }

  function reset(): void {
    // The border has its own screen, so it is not this one's to reset.
    const { borderStyleId, borderSpeed, borderThicknessDp } = look;
    const defaults = { ...DEFAULT_LOOK, borderStyleId, borderSpeed, borderThicknessDp };
    edit(isLandscape(screen) ? defaults : fitToCamera(defaults, screen));
  }

  function save(): void {
    changeLooks(stores, (looks) => saveLook(looks, look, phone.clock.now()));
    setEdits({});
    saySaved(preset ? `Saved to “${preset.name}”` : 'Saved');
  }

  const slider = (label: string, field: keyof typeof LOOK_RANGES): ReactNode => (
    <SliderRow
      label={label}
      value={look[field]}
      range={LOOK_RANGES[field]}
      format={inDp}
      onChange={(value) => edit({ [field]: value })}
    />
  );

  return (
    <Screen
      title="Appearance"
      parent="Style"
      trailing={
        <Button
          kind="quiet"
          small
          icon={expanded ? 'contract' : 'expand'}
          label={expanded ? 'Collapse the preview' : 'Expand the preview'}
          text={expanded ? 'Collapse' : 'Expand'}
          onPress={() => setExpanded(!expanded)}
        />
      }
      pinned={<PreviewCard look={look} state={expanded ? 'expanded' : 'compact'} />}
      footer={
        <>
          <Button kind="secondary" label="Reset" onPress={reset} />
          <Button grow label="Save" haptic="confirm" onPress={save} />
        </>
      }
    >
      <Segmented
        label="Notch style"
        options={STYLES}
        value={look.style}
        onChange={(style) => edit({ style })}
      />
      {preset && (
        <Text variant="caption" tone="faint" centred>
          Save also updates your preset “{preset.name}”.
        </Text>
      )}
      <Section
        title="Size and position"
        note="The side margin is the gap between the expanded island and the screen’s edges."
        action={{ label: 'Fit to camera', haptic: 'select', onPress: fit }}
      >
        <Card>
          {slider('Width', 'widthDp')}
          {slider('Height', 'heightDp')}
          {slider('Vertical offset', 'offsetYDp')}
          {slider('Horizontal offset', 'offsetXDp')}
          {slider('Side margin', 'sideMarginDp')}
        </Card>
      </Section>
      <Section title="Shape and colour">
        <Card>
          <SwitchRow
            title="Rounded corners"
            value={look.cornersOn}
            onChange={(cornersOn) => edit({ cornersOn })}
          />
          {slider('Corner radius', 'cornerRadiusDp')}
          <ColourRows look={look} onChange={edit} />
        </Card>
      </Section>
      <UnsavedPrompt
        unsaved={!sameLook(look, saved.look)}
        message="The island will keep the look that you last saved."
      />
    </Screen>
  );
}
