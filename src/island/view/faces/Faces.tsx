import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Layout } from '../../geometry/layout';
import { Contained } from '../Contained';
import { Crossfade } from '../Crossfade';
import { RedDot } from '../parts/RedDot';
import type { Shown } from '../shown';
import { pinned } from '../useShell';
import { BareFace } from './BareFace';
import { BrokenCardFace, CardFace } from './CardFace';
import { CompactFace } from './CompactFace';
import { LineFace } from './LineFace';

interface FacesProps {
  shown: Shown;
  layout: Layout;
  onCardHeight(height: number): void;
}

function FrontFace({ shown, layout: { compact, card }, onCardHeight }: FacesProps): ReactNode {
  const { state, front, pageIndex, pageCount, redDot, failure, previewLine } = shown;
  const standing = { expanded: card !== null, pageIndex, pageCount, redDot };
  const bare = <BareFace state={state} standing={standing} />;
  if (front && card) {
    const props = { activity: front, layout: card, standing, failure, onHeight: onCardHeight };
    return (
      <Contained retryOn={front} fallback={<BrokenCardFace {...props} />}>
        <CardFace {...props} />
      </Contained>
    );
  }
  if (!front || !compact) return bare;
  return (
    <Contained retryOn={front} fallback={bare}>
      <CompactFace
        activity={front}
        layout={compact}
        standing={standing}
        announced={previewLine === front.previewLine}
      />
    </Contained>
  );
}

/** All that is inside the pill. A change of state or of activity is a new face. */
export function Faces(props: FacesProps): ReactNode {
  const { state, front, turn, previewLine } = props.shown;
  const { outline, compact } = props.layout;
  // The red dot displaces a slot, whose content cross-fades to its new position.
  const faceId = `${state} ${front?.id} ${Boolean(compact?.dot)}`;
  return (
    <>
      <Crossfade id={state === 'hidden' ? null : faceId} turn={turn}>
        <FrontFace {...props} />
      </Crossfade>
      <Crossfade id={compact?.dot ? 'dot' : null}>
        {compact?.dot && (
          <View style={pinned(compact.dot, outline, 'right')}>
            <RedDot size={compact.dot.width} />
          </View>
        )}
      </Crossfade>
      <Crossfade id={previewLine && `${previewLine.sender} ${previewLine.text}`}>
        {previewLine && compact?.line && (
          <LineFace line={previewLine} rect={compact.line} outline={outline} />
        )}
      </Crossfade>
    </>
  );
}
