import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { RADIUS, SIZE, SPACE } from '@/theme/tokens';
import { FONTS, TYPE } from '@/theme/typography';
import { paletteStyles, usePalette } from '@/theme/usePalette';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface InputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  mono?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

function Input({ label, error, mono, leading, trailing, ...input }: InputProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, !!error && styles.refused]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.faint}
        cursorColor={palette.accent}
        selectionHandleColor={palette.accent}
        selectionColor={palette.selected}
        disableFullscreenUI
        {...input}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={[styles.input, mono && styles.mono]}
      />
      {trailing}
    </View>
  );
}

interface TextFieldProps extends InputProps {
  /** Shown under the field while there is no error. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextField({ hint, style, ...input }: TextFieldProps): ReactNode {
  const { label, error } = input;
  return (
    <View style={[useStyles().field, style]}>
      <Text aria-hidden variant="caption" font="medium" tone="muted">
        {label}
      </Text>
      <Input {...input} />
      {!!error && (
        <Text role="alert" accessibilityLiveRegion="polite" variant="caption" tone="danger">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="caption" tone="faint">
          {hint}
        </Text>
      )}
    </View>
  );
}

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  return (
    <Input
      {...{ label, value, onChangeText }}
      role="searchbox"
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" tone="faint" size={18} />}
      trailing={
        value !== '' && (
          <IconButton label="Clear search" icon="close-circle" onPress={() => onChangeText('')} />
        )
      }
    />
  );
}

const useStyles = paletteStyles((palette) => ({
  field: { gap: SPACE.xs + 2 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.well,
  },
  focused: { borderColor: palette.accent },
  refused: { borderColor: palette.danger },
  leading: { paddingLeft: SPACE.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touch,
    paddingHorizontal: SPACE.md,
    color: palette.text,
    fontFamily: FONTS.regular,
    fontSize: TYPE.headline.size,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  mono: { fontFamily: FONTS.mono },
}));
