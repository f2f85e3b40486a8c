import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { formatElapsed, SECOND } from '@/lib/time';

import { useDesk } from '../../parts/useDesk';
import { useNow } from '../../parts/useNow';
import { RoundButton } from '../RoundButton';

export function RecorderApp(): ReactNode {
  const { recorder } = useDesk().apps;
  const startedAt = useStore(recorder.startedAt);
  const now = useNow(SECOND);
  const idle = startedAt === null;

  return (
    <div className="sheet centred recorder">
      <div>
        <time className="figure">{formatElapsed(now - (startedAt ?? now))}</time>
        <small>{idle ? 'Ready to record the screen' : 'Recording the screen'}</small>
      </div>
      <RoundButton
        label={idle ? 'Record' : 'Stop'}
        glyph={idle ? 'videocam' : 'stop'}
        look="large red"
        onPress={idle ? recorder.start : recorder.finish}
      />
    </div>
  );
}
