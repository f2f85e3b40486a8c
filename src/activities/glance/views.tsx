import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Glyph,
  IslandText,
  useTones,
  type ActivityViews,
  type CardProps,
  type SlotProps,
} from '@/island/view/parts';

import { Cell } from '../battery/Cell';
import { DeviceList } from '../bluetooth/DeviceList';
import { SkyGlyph } from '../weather/SkyGlyph';
import type { GlancePayload, GlanceTile } from './index';

const SIGN = 18;

function Sign({ tile }: { tile: GlanceTile }): ReactNode {
  if (tile.about === 'weather') return <SkyGlyph sky={tile.sky} size={SIGN} />;
  if (tile.about === 'alarm') return <Glyph name="alarm" size={SIGN} ink="amber" />;
  if (tile.charge.phase === 'charging') return <Glyph name="flash" size={SIGN} ink="green" />;
  return <Cell percent={tile.charge.percent} width={22} ink="green" />;
}

function Eye({ slot }: SlotProps<GlancePayload>): ReactNode {
  return <Glyph name="eye" size={slot.size * 0.75} ink="muted" />;
}

function Card({ activity, now, narrow }: CardProps<GlancePayload>): ReactNode {
  const { well } = useTones();
  return (
    <>
      <View style={styles.tiles}>
        {activity.payload.tilesAt(now).map((tile) => (
          <View
            key={tile.about}
            style={[styles.tile, narrow && styles.narrowTile, { backgroundColor: well }]}
          >
            <View style={styles.sign}>
              <Sign tile={tile} />
            </View>
            <IslandText variant={narrow ? 'strong' : 'headline'} tabular>
              {tile.value}
            </IslandText>
            <IslandText variant="caption" ink="muted" numberOfLines={2}>
              {tile.caption}
            </IslandText>
          </View>
        ))}
      </View>
      <DeviceList devices={activity.payload.devices} />
    </>
  );
}

export const glanceViews: ActivityViews<GlancePayload> = { Leading: Eye, Bubble: Eye, Card };

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 8 },
  tile: { flex: 1, borderRadius: 16, paddingVertical: 10, paddingLeft: 12, paddingRight: 6 },
  narrowTile: { paddingLeft: 8, paddingRight: 2 },
  sign: { height: 20, justifyContent: 'center', alignItems: 'flex-start' },
});
