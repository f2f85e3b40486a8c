import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { borderStyle } from '@/borders/catalogue';
import { FAMILIES } from '@/borders/style';
import { UnsavedPrompt } from '@/components/editing/UnsavedPrompt';
import { useSaySaved } from '@/components/editing/useSaySaved';
import { PreviewCard } from '@/components/preview/PreviewCard';
import { Button, Card, ListScreen, SliderRow, Text } from '@/components/ui';
import { useRuntime } from '@/runtime/useRuntime';
import { LOOK_RANGES, sameLook, type Look } from '@/stores/look';

import { FamilyGrid } from './FamilyGrid';
import { useListPlacement } from './useListPlacement';
import { describeStyle } from './wording';

/** On a lower screen the sliders scroll away with the grid. */
const HEIGHT_TO_PIN_SLIDERS = 760;
/** Keeps every family mounted, because creating a canvas during a scroll drops frames. */
const DRAW_DISTANCE_DP = 2500;

type BorderChoice = Partial<Pick<Look, 'borderStyleId' | 'borderSpeed' | 'borderThicknessDp'>>;

export function BordersScreen(): ReactNode {
  const { settings } = useRuntime().stores;
  const stored = useStore(settings);
  const saySaved = useSaySaved();
  const { height, fontScale } = useWindowDimensions();
  const shouldPinSliders = height / fontScale >= HEIGHT_TO_PIN_SLIDERS;
  const [choice, setChoice] = useState<BorderChoice>({});
  const [{ width, viewHeight, ends }, list] = useListPlacement(FAMILIES);

  const applied = { ...stored, borderStyleId: borderStyle(stored.borderStyleId).id };
  const look = { ...applied, ...choice };
  const border = borderStyle(look.borderStyleId);
  const choose = (change: BorderChoice): void => setChoice((before) => ({ ...before, ...change }));
  const chooseStyle = (borderStyleId: string): void => choose({ borderStyleId });

  function apply(): void {
    settings.setState(choice);
    setChoice({});
    saySaved(border.layers.length > 0 ? `${border.name} applied` : 'Border removed');
  }

  const sliders = (
    <Card style={styles.sliders}>
      <SliderRow
        label="Speed"
        value={look.borderSpeed}
        range={LOOK_RANGES.borderSpeed}
        format={(speed) => `${speed.toFixed(1)}×`}
        onChange={(borderSpeed) => choose({ borderSpeed })}
        style={styles.slider}
      />
      <SliderRow
        label="Thickness"
        value={look.borderThicknessDp}
        range={LOOK_RANGES.borderThicknessDp}
        format={(thickness) => `${thickness} dp`}
        onChange={(borderThicknessDp) => choose({ borderThicknessDp })}
        style={styles.slider}
      />
    </Card>
  );

  return (
    <>
      <ListScreen
        {...list}
        title="Borders"
        parent="Style"
        pinned={
          <>
            <PreviewCard look={look} />
            <Text variant="caption" tone="muted" centred>
              <Text variant="caption" font="semibold">
                {border.name}
              </Text>
              {` · ${describeStyle(border)}`}
            </Text>
            {shouldPinSliders && sliders}
          </>
        }
        drawDistance={DRAW_DISTANCE_DP}
        ListHeaderComponent={shouldPinSliders ? null : sliders}
        renderItem={({ item, index }) => (
          <FamilyGrid
            family={item}
            end={ends[index] ?? 0}
            {...{ look, width, viewHeight }}
            onChoose={chooseStyle}
          />
        )}
        footer={<Button grow label="Apply" haptic="confirm" onPress={apply} />}
      />
      <UnsavedPrompt
        unsaved={!sameLook(look, applied)}
        message="The border that you chose has not been applied."
      />
    </>
  );
}

const styles = StyleSheet.create({
  sliders: { flexDirection: 'row', alignItems: 'flex-end' },
  slider: { flex: 1 },
});
