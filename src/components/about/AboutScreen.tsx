import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import { Card, Icon, LinkRow, Screen, Section, Text, useAttempt } from '@/components/ui';
import { useRuntime } from '@/runtime/useRuntime';
import { RADIUS, SPACE } from '@/theme/tokens';
import { paletteStyles } from '@/theme/usePalette';

import { CREDITS, PRIVACY } from './texts';

export function AboutScreen(): ReactNode {
  const styles = useStyles();
  const { identity, apps } = useRuntime().phone;
  const attempt = useAttempt();

  return (
    <Screen title="About" parent="Settings">
      <Card padded style={styles.masthead}>
        <Image aria-hidden source={require('../../../assets/icon.png')} style={styles.mark} />
        <View style={styles.words}>
          <Text variant="title">Eyot</Text>
          <Text tone="muted">Said “eight”: a small river island</Text>
          <Text variant="caption" tone="faint">
            Version {identity.version}
          </Text>
        </View>
      </Card>
      <Section title="Privacy">
        <Card divided>
          {PRIVACY.map(({ icon, title, text }) => (
            <View key={title} style={styles.promise}>
              <Icon name={icon} tone="accent" />
              <View style={styles.words}>
                <Text variant="label">{title}</Text>
                <Text tone="muted">{text}</Text>
              </View>
            </View>
          ))}
        </Card>
      </Section>
      <Section title="Credits">
        <Card divided>
          {CREDITS.map(({ url, ...words }) => (
            <LinkRow
              key={url}
              {...words}
              trailing={<Icon name="open-outline" tone="faint" size={18} />}
              onPress={() => attempt(apps.openLink(url), 'Couldn’t open a browser.')}
            />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}

const useStyles = paletteStyles((palette) => ({
  masthead: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  mark: {
    width: 68,
    height: 68,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
  words: { flex: 1, gap: 2 },
  promise: { flexDirection: 'row', gap: SPACE.md, padding: SPACE.lg },
}));
