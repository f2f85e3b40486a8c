import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { formatTimeOfDay } from '@/lib/localTime';
import { MINUTE } from '@/lib/time';
import { useRuntime } from '@/runtime/useRuntime';

import { PACKAGES } from '../../apps/catalogue';
import { Glyph } from '../../parts/Glyph';
import { useDesk, usePhoneState } from '../../parts/useDesk';
import { useNow } from '../../parts/useNow';
import { appOpen } from '../../phone/state';
import { goBack } from '../back';

export function SystemBars(): ReactNode {
  const desk = useDesk();
  const { system } = desk.apps;
  const state = usePhoneState();
  const { shadeOpen } = useStore(system.state);
  const { theme } = useStore(useRuntime().stores.theme);
  const systemTheme = useColorScheme();
  const light = (theme === 'system' ? systemTheme : theme) === 'light';
  const now = useNow(MINUTE);
  const { percent, charging } = state.battery;
  const color = light && appOpen(state) && !shadeOpen ? '#12141b' : '#fff';
  const fullScreen = state.foreground === PACKAGES.game && !state.locked && !shadeOpen;

  return (
    <>
      {!fullScreen && (
        <button
          className="status-bar"
          style={{ color }}
          data-camera={state.camera}
          aria-label="Status bar"
          aria-expanded={shadeOpen}
          onClick={() => system.state.setState({ shadeOpen: !shadeOpen })}
        >
          <time className="grow">{formatTimeOfDay(now, state).split(' ')[0]}</time>
          {state.doNotDisturb && <Glyph name="remove-circle" />}
          <Glyph name={state.online ? 'wifi' : 'airplane'} />
          <span className="battery" data-charging={charging} data-saver={state.batterySaver}>
            <span style={{ width: `${percent}%` }} />
          </span>
        </button>
      )}
      <div className="navigation-bar" style={{ color }}>
        <button aria-label="System back" onClick={() => goBack(desk)}>
          <Glyph name="chevron-back" />
        </button>
        <button className="home-bar" aria-label="Launcher" onClick={() => system.launch(null)} />
      </div>
    </>
  );
}
