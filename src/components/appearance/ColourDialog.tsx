import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import ColorPicker, { HueSlider, Panel1, type ColorPickerRef } from 'reanimated-color-picker';
import { z } from 'zod';

import { FormField } from '@/components/editing/FormField';
import { Dialog, Icon } from '@/components/ui';
import { typedColour } from '@/input/colour';
import type { Look } from '@/stores/look';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';
import { paletteStyles } from '@/theme/usePalette';

import type { ColourPart } from './colourParts';
import { Swatches } from './Swatches';

const colourForm = z.object({ hex: typedColour });

interface ColourDialogProps {
  part: ColourPart;
  look: Look;
  onChoose(colour: string): void;
  onClose(): void;
}

export function ColourDialog({ part, look, onChoose, onClose }: ColourDialogProps): ReactNode {
  const styles = useStyles();
  const picker = useRef<ColorPickerRef>(null);
  const [colour, setColour] = useState(look[part.field]);
  const { control, setValue, handleSubmit } = useForm({
    resolver: zodResolver(colourForm),
    defaultValues: { hex: colour.toUpperCase() },
  });
  const choose = handleSubmit(({ hex }) => onChoose(hex));
  const { bgColor, fgColor }: Look = { ...look, [part.field]: colour };

  function showInField(hex: string): void {
    setColour(hex);
    setValue('hex', hex.toUpperCase(), { shouldValidate: true });
  }

  function showInPicker(hex: string | undefined): void {
    if (!hex) return;
    setColour(hex);
    picker.current?.setColor(hex);
  }

  return (
    <Dialog
      title={`${part.name} colour`}
      onClose={onClose}
      actions={[
        { label: 'Cancel', onPress: onClose },
        { label: 'Done', onPress: choose },
      ]}
    >
      <FormField
        control={control}
        name="hex"
        label="Hex colour"
        mono
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
        enterKeyHint="done"
        onTyped={(text) => showInPicker(typedColour.safeParse(text).data)}
        onSubmitEditing={choose}
        trailing={
          <View aria-hidden style={[styles.sample, { backgroundColor: bgColor }]}>
            <Icon name="musical-notes" color={fgColor} size={16} />
            <Icon name="text" color={fgColor} size={18} />
          </View>
        }
      />
      <Swatches
        swatches={part.swatches}
        value={colour}
        onChoose={(hex) => {
          showInField(hex);
          showInPicker(hex);
        }}
      />
      <ColorPicker
        ref={picker}
        value={look[part.field]}
        boundedThumb
        thumbSize={28}
        sliderThickness={SIZE.touch}
        onChangeJS={({ hex }) => showInField(hex)}
        style={styles.picker}
      >
        <Panel1 accessibilityLabel="Saturation and brightness" style={styles.panel} />
        <HueSlider accessibilityLabel="Hue" style={styles.hue} />
      </ColorPicker>
    </Dialog>
  );
}

const useStyles = paletteStyles((palette) => ({
  sample: {
    width: 96,
    height: 32,
    marginRight: SPACE.sm,
    paddingHorizontal: SPACE.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.track,
  },
  picker: { gap: SPACE.md },
  panel: { height: 132, borderRadius: RADIUS.md },
  hue: { borderRadius: RADIUS.md },
}));
