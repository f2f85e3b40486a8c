import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { Tone } from '@/theme/palette';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';
import { paletteStyles, usePalette } from '@/theme/usePalette';

import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

/** What a button says and does, for parts that draw the button themselves. */
export interface Action extends Pick<TappableProps, 'label' | 'onPress' | 'disabled' | 'haptic'> {
  /** The visible words, where they are shorter than the label. */
  text?: string;
  kind?: 'primary' | 'secondary' | 'danger' | 'quiet';
}

interface ButtonProps extends Action, Pick<TappableProps, 'style' | 'testID'> {
  icon?: IconName;
  small?: boolean;
  /** Takes the free width of its row. */
  grow?: boolean;
  busy?: boolean;
}

export function Button({
  text,
  kind = 'primary',
  icon,
  small,
  grow,
  busy,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { onFill, accent, text: plain } = usePalette();
  const color = { primary: onFill, danger: onFill, secondary: plain, quiet: accent }[kind];
  return (
    <Tappable
      {...rest}
      aria-busy={busy}
      disabled={rest.disabled || busy}
      style={[styles.button, small && styles.small, styles[kind], grow && styles.grow, style]}
    >
      {busy && <ActivityIndicator aria-hidden color={color} />}
      {!busy && icon && <Icon name={icon} color={color} size={18} />}
      <Text variant={small ? 'strong' : 'headline'} color={color} centred style={styles.words}>
        {text ?? rest.label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps extends Omit<TappableProps, 'children' | 'style'> {
  icon: IconName;
  tone?: Tone;
}

export function IconButton({ icon, tone, ...rest }: IconButtonProps): ReactNode {
  return (
    <Tappable {...rest} style={useStyles().round}>
      <Icon name={icon} tone={tone} />
    </Tappable>
  );
}

const useStyles = paletteStyles((palette) => ({
  button: {
    minHeight: SIZE.button,
    minWidth: SIZE.touch,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  small: { minHeight: SIZE.touch, paddingHorizontal: SPACE.lg + SPACE.xs },
  grow: { flexGrow: 1, flexShrink: 1 },
  words: { flexShrink: 1 },
  primary: { backgroundColor: palette.accent },
  danger: { backgroundColor: palette.danger },
  secondary: { borderWidth: 1, borderColor: palette.track },
  quiet: { paddingHorizontal: SPACE.md },
  round: {
    width: SIZE.touch,
    height: SIZE.touch,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
