import type { ReactNode } from 'react';
import { View } from 'react-native';

import { borderStyle } from '@/borders/catalogue';
import { Wallpaper } from '@/components/preview/Wallpaper';
import { Button, Card, Divider, IconButton, Tappable, Text } from '@/components/ui';
import { LookThumbnail } from '@/island/view/LookThumbnail';
import type { Preset } from '@/stores/presets';
import { RADIUS, SPACE } from '@/theme/tokens';
import { paletteStyles } from '@/theme/usePalette';

const THUMBNAIL = { width: 104, height: 56 };

interface PresetCardProps {
  preset: Preset;
  active: boolean;
  /** It is active, and the current look has moved away from it. */
  edited: boolean;
  onActivate(): void;
  onUpdate(): void;
  onOptions(): void;
}

export function PresetCard({
  preset: { name, settingsSnapshot: look },
  active,
  edited,
  onActivate,
  onUpdate,
  onOptions,
}: PresetCardProps): ReactNode {
  const styles = useStyles();
  const summary = `${look.widthDp}\u00a0×\u00a0${look.heightDp}, ${borderStyle(look.borderStyleId).name}`;
  return (
    <Card style={[styles.card, active && styles.active]}>
      <View style={styles.row}>
        <Tappable
          role="radio"
          label={name}
          accessibilityHint={summary}
          aria-checked={active}
          haptic="select"
          onPress={onActivate}
          style={[styles.row, styles.choice]}
        >
          <Wallpaper style={styles.thumbnail}>
            <LookThumbnail look={look} {...THUMBNAIL} />
          </Wallpaper>
          <View style={styles.words}>
            <Text variant="label" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption" tone="muted">
              {summary}
            </Text>
            {active && (
              <Text variant="caption" font="semibold" tone="accent">
                Active
              </Text>
            )}
          </View>
        </Tappable>
        <IconButton icon="ellipsis-vertical" label={`Options for ${name}`} onPress={onOptions} />
      </View>
      {edited && (
        <>
          <Divider />
          <View style={[styles.row, styles.edited]}>
            <Text tone="caution" style={styles.words}>
              Edited since it was saved
            </Text>
            <Button
              kind="quiet"
              small
              label={`Update ${name}`}
              text="Update"
              haptic="confirm"
              onPress={onUpdate}
            />
          </View>
        </>
      )}
    </Card>
  );
}

const useStyles = paletteStyles((palette) => ({
  card: { marginBottom: SPACE.sm },
  active: { borderColor: palette.accent },
  row: { flexDirection: 'row', alignItems: 'center' },
  choice: { flex: 1, gap: SPACE.md, padding: SPACE.md, paddingRight: 0 },
  thumbnail: { ...THUMBNAIL, borderRadius: RADIUS.sm },
  words: { flex: 1, gap: 2 },
  edited: { paddingLeft: SPACE.lg, paddingRight: SPACE.xs },
}));
