import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Card, Icon, RadioTarget, Screen, Section, Text } from '@/components/ui';
import { RadioMark } from '@/components/ui/Row';
import { useRuntime } from '@/runtime/useRuntime';
import { themeChoiceSchema } from '@/stores/theme';
import { paletteOf } from '@/theme/palette';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';
import { PaletteContext, paletteStyles, usePalette } from '@/theme/usePalette';

import { ACCENT_NAMES, THEME_NAMES } from './names';
import { ThemeSketch } from './ThemeSketch';

const THEMES = themeChoiceSchema.shape.theme.unwrap().options;
const ACCENTS = themeChoiceSchema.shape.accent.unwrap().options;

export function ThemeScreen(): ReactNode {
  const styles = useStyles();
  const { dark, onFill } = usePalette();
  const store = useRuntime().stores.theme;
  const chosen = useStore(store);

  return (
    <Screen title="Theme" parent="Style">
      <Section
        title="Colours"
        note="System follows your phone: Night when it is dark, Light when it is not."
      >
        <View role="radiogroup" aria-label="Colours" style={styles.themes}>
          {THEMES.map((theme) => (
            <RadioTarget
              key={theme}
              label={THEME_NAMES[theme]}
              chosen={theme === chosen.theme}

              onPress={() => store.setState({ theme })}
              style={[styles.theme, theme === chosen.theme && styles.chosen]}
            >
              <View style={styles.sketches}>
                {(theme === 'system' ? (['light', 'night'] as const) : [theme]).map((shown) => (
                  <PaletteContext key={shown} value={paletteOf(shown, chosen.accent)}>
                    <ThemeSketch />
                  </PaletteContext>
                ))}
              </View>
              <View style={styles.caption}>
                <Text font="medium">{THEME_NAMES[theme]}</Text>
                <RadioMark chosen={theme === chosen.theme} />
              </View>
            </RadioTarget>
          ))}
        </View>
      </Section>
      <Section
        title="Accent"
        note="The theme colours Eyot’s own screens. The island’s colours are in Appearance."
      >
        <Card role="radiogroup" aria-label="Accent" style={styles.accents}>
          {ACCENTS.map((accent) => (
            <RadioTarget
              key={accent}
              label={ACCENT_NAMES[accent]}
              chosen={accent === chosen.accent}

              onPress={() => store.setState({ accent })}
              style={styles.accent}
            >
              <View
                style={[
                  styles.dot,
                  { backgroundColor: paletteOf(dark ? 'night' : 'light', accent).accent },
                ]}
              >
                {accent === chosen.accent && <Icon name="checkmark" color={onFill} />}
              </View>
            </RadioTarget>
          ))}
        </Card>
      </Section>
    </Screen>
  );
}

const useStyles = paletteStyles((palette) => ({
  themes: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  theme: {
    flexBasis: '45%',
    flexGrow: 1,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.accent },
  sketches: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: palette.hairline },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACE.md,
  },
  accents: { flexDirection: 'row' },
  accent: { flex: 1, alignItems: 'center', paddingVertical: SPACE.lg },
  dot: {
    width: SIZE.well,
    height: SIZE.well,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
