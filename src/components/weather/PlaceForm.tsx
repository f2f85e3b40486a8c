import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { FormField } from '@/components/editing/FormField';
import { UnsavedPrompt } from '@/components/editing/UnsavedPrompt';
import { useSaySaved } from '@/components/editing/useSaySaved';
import { Button, Card, Text, useHaptics } from '@/components/ui';
import { splitPlace, typedPlace, type TypedPlace } from '@/input/coordinates';
import type { Coordinates } from '@/phone';
import { useRuntime } from '@/runtime/useRuntime';
import { SPACE } from '@/theme/tokens';

function asTyped(place: Coordinates | null): TypedPlace {
  return { lat: String(place?.lat ?? ''), lon: String(place?.lon ?? '') };
}

/** While it is `hidden`, it keeps what was typed. */
export function PlaceForm({ hidden }: { hidden: boolean }): ReactNode {
  const { weatherSettings } = useRuntime().stores;
  const saySaved = useSaySaved();
  const feel = useHaptics();
  const { control, getValues, setValue, setFocus, reset, handleSubmit } = useForm({
    resolver: zodResolver(typedPlace),
    defaultValues: asTyped(weatherSettings.getState().manualPlace),
  });
  const { isDirty } = useFormState({ control });

  function fillBoth(text: string): void {
    const place = splitPlace(text);
    if (!place) return;
    setValue('lat', place.lat, { shouldDirty: true, shouldValidate: true });
    setValue('lon', place.lon, { shouldDirty: true, shouldValidate: true });
  }

  function save(manualPlace: Coordinates | null): void {
    weatherSettings.setState({ manualPlace });
    reset(asTyped(manualPlace));
    Keyboard.dismiss();
    feel('confirm');
    saySaved(manualPlace ? 'Place saved' : 'Place removed');
  }

  function submit(): void {
    const typed = getValues(['lat', 'lon']);
    if (isDirty && typed.join('') === '') return save(null);
    typed.forEach(fillBoth);
    void handleSubmit(save, () => feel('refuse'))();
  }

  const field = {
    control,
    mono: true,
    keyboardType: 'numeric',
    autoCorrect: false,
    submitBehavior: 'submit',
    style: styles.field,
    // A pair that is being typed is not split until it is finished.
    onTyped: (text: string, before: string) => {
      if (Math.abs(text.length - before.length) !== 1) fillBoth(text);
    },
  } as const;

  return (
    <>
      {!hidden && (
        <Card padded>
          <View style={styles.fields}>
            <FormField
              {...field}
              name="lat"
              label="Latitude"
              enterKeyHint="next"
              onSubmitEditing={() => {
                fillBoth(getValues('lat'));
                setFocus('lon');
              }}
            />
            <FormField
              {...field}
              name="lon"
              label="Longitude"
              enterKeyHint="done"
              onSubmitEditing={submit}
            />
          </View>
          <Text variant="caption" tone="faint">
            South and west take a minus. You can paste both at once from a map, as in 52.52, 13.40.
          </Text>
          <Button
            small
            kind={isDirty ? 'primary' : 'secondary'}
            label="Save place"
            onPress={submit}
          />
        </Card>
      )}
      <UnsavedPrompt unsaved={isDirty} message="The coordinates that you typed are not saved." />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
