import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MODULES } from '@/components/modules/catalogue';
import { summaryOf, type Summary } from '@/components/modules/status';
import { useModuleSwitch } from '@/components/modules/useModuleSwitch';
import { useSituation } from '@/components/modules/useSituation';
import { Card, IconWell, Switch, Tappable, Text, useScreenLayout } from '@/components/ui';
import { clamp } from '@/lib/numbers';
import { MODULE_NAMES, type ModuleName } from '@/stores/modules';
import { SPACE } from '@/theme/tokens';

const NARROWEST_TILE = 103;
const GAP = SPACE.sm;

export function ModuleTiles(): ReactNode {
  const situation = useSituation();
  const { columnWidth, fontScale } = useScreenLayout();
  const room = columnWidth + GAP;
  const columns = clamp(Math.floor(room / (NARROWEST_TILE * Math.max(fontScale, 1) + GAP)), 1, 3);
  const width = Math.floor(room / columns - GAP) - 1;
  return (
    <View style={styles.grid}>
      {MODULE_NAMES.map((name) => (
        <Tile key={name} name={name} width={width} {...summaryOf(name, situation)} />
      ))}
    </View>
  );
}

function Tile({
  name,
  width,
  text,
  tone,
}: Summary & { name: ModuleName; width: number }): ReactNode {
  const moduleSwitch = useModuleSwitch(name);
  const { title, icon } = MODULES[name];
  return (
    <Card style={{ flexBasis: width, flexGrow: 1 }}>
      <Tappable
        label={`${title}, ${text}`}
        onPress={() => router.navigate({ pathname: '/module/[name]', params: { name } })}
        style={styles.tile}
      >
        <IconWell name={icon} />
        <Text font="medium" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" tone={tone}>
          {text}
        </Text>
      </Tappable>
      <View style={styles.corner}>
        <Switch label={title} {...moduleSwitch} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  tile: { flexGrow: 1, paddingTop: SPACE.sm, paddingBottom: 10, paddingLeft: 10, gap: 1 },
  title: { marginTop: 10 },
  // The switch's touch target ends above the tile's centre.
  corner: { position: 'absolute', top: 2, right: SPACE.xs },
});
