import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/palette';
import { SIZE, SPACE } from '@/theme/tokens';

import { Icon, IconWell, type IconName } from './Icon';
import { SwitchTarget, SwitchTrack, type SwitchState } from './Switch';
import { RadioTarget, Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface RowProps {
  title: string;
  /** The current value, or what the row does. */
  subtitle?: string;
  icon?: IconName;
  /** In place of the icon well. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Of the title and the icon. */
  tone?: Tone;
  subtitleTone?: Tone;
  /** Cuts the title and the subtitle to this many lines each. */
  lines?: number;
}

function RowContent(row: RowProps): ReactNode {
  return (
    <>
      {row.icon ? <IconWell name={row.icon} tone={row.tone} /> : row.leading}
      <View style={styles.words}>
        <Text variant="label" font="regular" tone={row.tone} numberOfLines={row.lines}>
          {row.title}
        </Text>
        {!!row.subtitle && (
          <Text variant="caption" tone={row.subtitleTone ?? 'muted'} numberOfLines={row.lines}>
            {row.subtitle}
          </Text>
        )}
      </View>
      {row.trailing}
    </>
  );
}

/** A row that only shows something, or holds a control of its own in `trailing`. */
export function Row(row: RowProps): ReactNode {
  return (
    <View style={styles.row}>
      <RowContent {...row} />
    </View>
  );
}

type LinkRowProps = RowProps &
  Pick<TappableProps, 'onPress' | 'disabled' | 'haptic'> & {
    label?: string;
    expanded?: boolean;
    /** Says what a tap does, in place of the chevron. */
    verb?: string;
  };

/** A row that is a button. It ends in a chevron unless `trailing` is given, or is null. */
export function LinkRow({
  label,
  expanded,
  verb,
  onPress,
  disabled,
  haptic,
  ...row
}: LinkRowProps): ReactNode {
  const trailing = verb ? (
    <Text variant="strong" tone="accent">
      {verb}
    </Text>
  ) : (
    <Icon name="chevron-forward" tone="faint" size={18} />
  );
  return (
    <Tappable
      label={label ?? (row.subtitle ? `${row.title}, ${row.subtitle}` : row.title)}
      aria-expanded={expanded}
      {...{ onPress, disabled, haptic }}
      style={styles.row}
    >
      <RowContent trailing={trailing} {...row} />
    </Tappable>
  );
}

export function SwitchRow({
  value,
  onChange,
  disabled,
  ...row
}: RowProps & SwitchState): ReactNode {
  // Only the toggled row animates, so a switch does not slide when a list recycles its row.
  const [toggledTitle, setToggledTitle] = useState<string | null>(null);

  function handleChange(nextValue: boolean): void {
    setToggledTitle(row.title);
    onChange(nextValue);
  }

  return (
    <SwitchTarget
      label={row.title}
      accessibilityHint={row.subtitle}
      value={value}
      onChange={handleChange}
      disabled={disabled}
      style={styles.row}
    >
      <RowContent
        {...row}
        trailing={<SwitchTrack on={value} animated={toggledTitle === row.title} />}
      />
    </SwitchTarget>
  );
}

export function RadioMark({ chosen }: { chosen: boolean }): ReactNode {
  const name = chosen ? 'radio-button-on' : 'radio-button-off';
  return <Icon name={name} tone={chosen ? 'accent' : 'faint'} size={22} />;
}

type ChoiceRowProps = RowProps & { chosen: boolean; onPress(): void };

/** One of several, inside a `<Card role="radiogroup" aria-label>`. */
export function ChoiceRow({ chosen, onPress, ...row }: ChoiceRowProps): ReactNode {
  return (
    <RadioTarget
      label={row.title}
      accessibilityHint={row.subtitle}
      chosen={chosen}

      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...row} trailing={<RadioMark chosen={chosen} />} />
    </RadioTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  words: { flex: 1, gap: 2 },
});
