import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findControl } from '@/island/activity';
import { Crossfade } from '@/island/view/Crossfade';
import {
  Avatar,
  ControlRow,
  GlyphWell,
  Headline,
  Picture,
  PillButton,
  SlotText,
  TARGET_INSET,
  Tile,
  useTones,
  type ActivityViews,
  type CardProps,
  type SlotProps,
} from '@/island/view/parts';
import type { PictureId } from '@/phone';

import type { NotificationPayload } from './index';
import { ReplyField } from './ReplyField';

const SENDER = 48;
const BADGE = 18;
const BADGE_RIM = 2;

function AppIcon({ id, size }: { id: PictureId | null; size: number }): ReactNode {
  return (
    <Picture
      id={id}
      size={size}
      fallback={<GlyphWell name="chatbubble" size={size} hue="blue" solid />}
    />
  );
}

function SmallIcon({ activity, slot }: SlotProps<NotificationPayload>): ReactNode {
  return <AppIcon id={activity.payload.appIcon} size={slot.size} />;
}

/** While the preview line names the sender, this names the app. */
function Trailing({ wording, slot, announced }: SlotProps<NotificationPayload>): ReactNode {
  return (
    <Crossfade id={announced ? 'app' : 'sender'}>
      <View style={styles.name}>
        <SlotText slot={slot} quiet={announced}>
          {announced ? wording.source : wording.value}
        </SlotText>
      </View>
    </Crossfade>
  );
}

function Sender({ payload, name }: { payload: NotificationPayload; name: string }): ReactNode {
  const { ground } = useTones();
  if (!payload.picture) return <AppIcon id={payload.appIcon} size={SENDER} />;
  return (
    <View>
      <Avatar picture={payload.picture} name={name} size={SENDER} />
      <View style={styles.badge}>
        <Tile size={BADGE + BADGE_RIM * 2} color={ground}>
          <AppIcon id={payload.appIcon} size={BADGE} />
        </Tile>
      </View>
    </View>
  );
}

function Card({ activity, wording }: CardProps<NotificationPayload>): ReactNode {
  const reply = findControl(activity, 'reply');
  const besideReply = reply && findControl(activity, 'open');
  // Discard comes and goes with the draft, so it stands last and moves no other button along.
  const others = activity.controls
    .filter((each) => each !== reply && each !== besideReply)
    .sort((a, b) => Number(a.id === 'discard') - Number(b.id === 'discard'));
  return (
    <>
      <Headline
        picture={<Sender payload={activity.payload} name={wording.title} />}
        title={wording.title}
        detail={wording.detail}
        detailLines={4}
      />
      {reply && (
        <View style={styles.reply}>
          <ReplyField activity={activity} send={reply} />
          {besideReply && <PillButton activity={activity} control={besideReply} />}
        </View>
      )}
      <ControlRow activity={activity} controls={others} />
    </>
  );
}

export const notificationViews: ActivityViews<NotificationPayload> = {
  Leading: SmallIcon,
  Trailing,
  Bubble: SmallIcon,
  Card,
};

const styles = StyleSheet.create({
  name: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  badge: { position: 'absolute', right: -4, bottom: -4 },
  reply: { flexDirection: 'row', gap: 8, marginVertical: -TARGET_INSET },
});
