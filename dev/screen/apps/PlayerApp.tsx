import type { ReactNode } from 'react';

import { formatElapsed, SECOND } from '@/lib/time';

import { PLAYER_SESSION, positionOf, TRACKS } from '../../apps/player';
import { Picture } from '../../parts/Picture';
import { useDesk, usePhoneState } from '../../parts/useDesk';
import { useNow } from '../../parts/useNow';
import { RoundButton } from '../RoundButton';

export function PlayerApp(): ReactNode {
  const { player } = useDesk().apps;
  const session = usePhoneState().media.find(({ id }) => id === PLAYER_SESSION);
  const track = TRACKS.find(({ title }) => title === session?.title) ?? TRACKS[0];
  const position = positionOf(session, useNow(SECOND));
  const verb = session?.state === 'playing' ? 'pause' : 'play';

  return (
    <div className="sheet player" data-art={track.art}>
      <Picture id={track.art} size={280} radius={24} />
      <div>
        <h1>{track.title}</h1>
        <p>{track.artist}</p>
      </div>
      <div className="line">
        <time>{formatElapsed(position)}</time>
        <input
          className="grow"
          type="range"
          aria-label="Position"
          max={track.durationMs}
          value={position}
          onChange={({ target }) => player.seek(target.valueAsNumber)}
        />
        <time>{formatElapsed(track.durationMs)}</time>
      </div>
      <div className="line spread">
        <RoundButton label="Previous" glyph="play-skip-back" onPress={player.previous} />
        <RoundButton
          label={verb === 'play' ? 'Play' : 'Pause'}
          glyph={verb}
          look="large white"
          onPress={player[verb]}
        />
        <RoundButton label="Next" glyph="play-skip-forward" onPress={player.next} />
      </div>
      <div className="tiles">
        {TRACKS.map(
          ({ title, artist, art, durationMs }, index) =>
            title !== track.title && (
              <button key={title} className="tile" onClick={() => player.playTrack(index)}>
                <Picture id={art} size={42} radius={10} />
                <span className="grow">
                  {title}
                  <small>{artist}</small>
                </span>
                <small>{formatElapsed(durationMs)}</small>
              </button>
            ),
        )}
      </div>
    </div>
  );
}
