import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Card, ChoiceRow, Section, SliderRow, SwitchRow } from '@/components/ui';
import { useRuntime } from '@/runtime/useRuntime';
import { BEHAVIOUR_RANGES, type Settings } from '@/stores/settings';

type FieldHolding<Value> = {
  [Field in keyof Settings]: Settings[Field] extends Value ? Field : never;
}[keyof Settings];

function useSetting<Field extends keyof Settings>(
  field: Field,
): { value: Settings[Field]; onChange(value: Settings[Field]): void } {
  const { settings } = useRuntime().stores;
  return {
    value: useStore(settings, (all) => all[field]),
    onChange: (value) => settings.setState({ [field]: value }),
  };
}

interface Words {
  title: string;
  subtitle: string;
}

export function SwitchSetting({
  field,
  ...words
}: Words & { field: FieldHolding<boolean> }): ReactNode {
  return <SwitchRow {...words} {...useSetting(field)} />;
}

interface SecondsSettingProps {
  field: keyof typeof BEHAVIOUR_RANGES;
  label: string;
}

export function SecondsSetting({ field, label }: SecondsSettingProps): ReactNode {
  return (
    <SliderRow
      label={label}
      range={BEHAVIOUR_RANGES[field]}
      format={(seconds) => `${seconds} s`}
      {...useSetting(field)}
    />
  );
}

interface ChoiceSettingProps<Field extends keyof Settings> {
  field: Field;
  title: string;
  note?: string;
  choices: (Words & { value: Settings[Field] })[];
}

export function ChoiceSetting<Field extends FieldHolding<string>>({
  field,
  title,
  note,
  choices,
}: ChoiceSettingProps<Field>): ReactNode {
  const setting = useSetting(field);
  return (
    <Section title={title} note={note}>
      <Card divided role="radiogroup" aria-label={title}>
        {choices.map(({ value, ...words }) => (
          <ChoiceRow
            key={value}
            {...words}
            chosen={value === setting.value}
            onPress={() => setting.onChange(value)}
          />
        ))}
      </Card>
    </Section>
  );
}
