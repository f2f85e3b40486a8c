import type { ReactNode } from 'react';

import {
  CARD_PICTURE,
  Glyph,
  GlyphWell,
  Headline,
  SlotText,
  type ActivityViews,
  type CardProps,
  type SlotProps,
} from '@/island/view/parts';

import { ValueWithRing } from '../ValueWithRing';
import { DEVICE_GLYPHS, DeviceLevel, DeviceList, levelInk } from './DeviceList';
import type { BluetoothPayload } from './index';

/** Relative to the slot's size. */
const ICON_SCALE = 0.75;

function Kind({ activity, slot }: SlotProps<BluetoothPayload>): ReactNode {
  const { device, connected } = activity.payload;
  const ink = connected ? 'text' : 'muted';
  return <Glyph name={DEVICE_GLYPHS[device.kind]} size={slot.size * ICON_SCALE} ink={ink} />;
}

function Leading(props: SlotProps<BluetoothPayload>): ReactNode {
  return (
    <>
      <Kind {...props} />
      <SlotText slot={props.slot} iconWidth={props.slot.size * ICON_SCALE}>
        {props.wording.title}
      </SlotText>
    </>
  );
}

function Trailing({ activity, wording, now, slot }: SlotProps<BluetoothPayload>): ReactNode {
  const { device, connected } = activity.payload;
  if (!connected) {
    return (
      <SlotText slot={slot} quiet>
        {wording.status}
      </SlotText>
    );
  }
  const level = activity.progress?.(now) ?? null;
  return (
    <ValueWithRing slot={slot} value={wording.value} progress={level} ink={levelInk(device)} />
  );
}

function Card({ activity, wording }: CardProps<BluetoothPayload>): ReactNode {
  const { device, connected, others } = activity.payload;
  const hue = connected ? 'blue' : undefined;
  return (
    <>
      <Headline
        picture={<GlyphWell name={DEVICE_GLYPHS[device.kind]} size={CARD_PICTURE} hue={hue} />}
        title={wording.title}
        detail={wording.detail}
      >
        {connected && <DeviceLevel device={device} large />}
      </Headline>
      <DeviceList devices={others} />
    </>
  );
}

export const bluetoothViews: ActivityViews<BluetoothPayload> = {
  Leading,
  Trailing,
  Bubble: Kind,
  Card,
};
