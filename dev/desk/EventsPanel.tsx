import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { MINUTE, SECOND } from '@/lib/time';
import type { Runtime } from '@/runtime';

import { ACCESSORIES } from '../apps/hardware';
import { useDesk, usePhoneState } from '../parts/useDesk';
import { Action, Group, Panel, Toggle } from './controls';

const MAIL = 'thunderbird-mail-reply-without-input-en';
const BURST = 30;

function PeopleEvents(): ReactNode {
  const { messages, calls, postShape } = useDesk().apps;
  const noCall = useStore(calls.live).length === 0;

  function burst(): void {
    for (let number = 1; number <= BURST; number++) {
      postShape(MAIL, { key: `mail-${number}`, text: `Allotment rota, draft ${number}` });
    }
  }

  return (
    <>
      <Group title="Messages" glyph="notifications">
        <Action label="Text" onPress={() => messages.receive('messages')} />
        <Action label="Signal" onPress={() => messages.receive('signal')} />
        <Action label="WhatsApp" onPress={() => messages.receive('whatsApp')} />
        <Action label="Email" onPress={() => postShape(MAIL, { key: 'mail' })} />
        <Action label="Burst" onPress={burst} />
      </Group>
      <Group title="Calls" glyph="call">
        <Action label="Incoming call" onPress={() => calls.ring('dialer')} />
        <Action label="Signal call" onPress={() => calls.ring('signal')} />
        <Action label="They hang up" disabled={noCall} onPress={calls.callerHangsUp} />
      </Group>
    </>
  );
}

function OngoingEvents(): ReactNode {
  const { timers, stopwatch, alarm, maps, recorder } = useDesk().apps;
  const counted = useStore(stopwatch.state);
  const counting = counted.runningSince !== null || counted.countedMs > 0;
  const guiding = useStore(maps.guidance) !== null;
  const recording = useStore(recorder.startedAt) !== null;
  return (
    <>
      <Group title="Clock" glyph="alarm">
        <Action label="1 min timer" onPress={() => timers.start(MINUTE, 'Pasta')} />
        <Action label="5 s timer" onPress={() => timers.start(5 * SECOND, 'Tea')} />
        <Action label="Alarm" onPress={alarm.ring} />
        <Toggle
          label="Stopwatch"
          on={counting}
          onChange={counting ? stopwatch.stop : stopwatch.startOrPause}
        />
      </Group>
      <Group title="Navigation" glyph="navigate">
        <Toggle label="Directions" on={guiding} onChange={guiding ? maps.stop : maps.start} />
        <Action label="Next turn" disabled={!guiding} onPress={maps.nextTurn} />
      </Group>
      <Group title="Recording" glyph="radio-button-on">
        <Toggle
          label="Record the screen"
          on={recording}
          onChange={recording ? recorder.finish : recorder.start}
        />
      </Group>
    </>
  );
}

function HardwareEvents(): ReactNode {
  const { hardware } = useDesk().apps;
  const { battery, bluetooth } = usePhoneState();
  const plugged = battery.plug !== 'none';
  return (
    <>
      <Group title="Battery" glyph="battery-half">
        <Toggle
          label="Charger"
          on={plugged}
          onChange={plugged ? hardware.unplug : hardware.plugIn}
        />
        {[10, 50, 100].map((percent) => (
          <Action key={percent} label={`${percent}%`} onPress={() => hardware.setLevel(percent)} />
        ))}
        <Action label="80% limit" onPress={hardware.holdCharge} />
      </Group>
      <Group title="Bluetooth" glyph="bluetooth">
        {ACCESSORIES.map((accessory) => (
          <Toggle
            key={accessory.address}
            label={accessory.name}
            on={bluetooth.some(({ address }) => address === accessory.address)}
            onChange={(on) => hardware.setConnected(accessory, on)}
          />
        ))}
      </Group>
    </>
  );
}

function ProgressSwitch({ runtime: { stores } }: { runtime: Runtime }): ReactNode {
  const on = useStore(stores.settings).showProgress;
  return (
    <Toggle
      label="Show in Eyot"
      on={on}
      onChange={(showProgress) => stores.settings.setState({ showProgress })}
    />
  );
}

function RealShapes(): ReactNode {
  const { shapes, postShape } = useDesk().apps;
  const [chosen, setChosen] = useState('whatsapp-message-en');
  return (
    <Group title="Real apps" glyph="shapes">
      <select
        className="chip grow"
        aria-label="Notification shape"
        value={chosen}
        onChange={({ target }) => setChosen(target.value)}
      >
        {[...new Set(shapes.map(({ app }) => app))].map((app) => (
          <optgroup key={app} label={app}>
            {shapes
              .filter((shape) => shape.app === app)
              .map(({ id, expect }) => (
                <option key={id} value={id}>
                  {expect.kind === 'ignore' ? `${id} (skipped)` : id}
                </option>
              ))}
          </optgroup>
        ))}
      </select>
      <Action label="Post" onPress={() => postShape(chosen)} />
    </Group>
  );
}

export function EventsPanel(): ReactNode {
  const { apps, process } = useDesk();
  const { runtime } = useStore(process);
  const [session] = usePhoneState().media;
  const playing = session?.state === 'playing';
  const { player } = apps;

  return (
    <Panel title="Raise an event" actions={<Action label="End them all" onPress={apps.stopAll} />}>
      <Group title="Music" glyph="musical-notes">
        <Toggle label="Play music" on={playing} onChange={playing ? player.pause : player.play} />
        <Action label="Next track" disabled={!session} onPress={player.next} />
        <Action label="Close player" disabled={!session} onPress={player.stop} />
      </Group>
      <PeopleEvents />
      <OngoingEvents />
      <HardwareEvents />
      <Group title="Weather" glyph="partly-sunny">
        <Action label="New reading" onPress={() => runtime?.weather.refreshNow()} />
      </Group>
      <Group title="Progress" glyph="download">
        <Action label="Download" onPress={apps.download.start} />
        <Action
          label="Live Update"
          onPress={() => apps.postShape('homeassistant-live-update-no-bar-en')}
        />
        {runtime && <ProgressSwitch runtime={runtime} />}
      </Group>
      <RealShapes />
    </Panel>
  );
}
