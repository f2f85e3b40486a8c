import type { Phone, Unsubscribe } from '@/phone';

import { findControl, type Activity, type Control } from '../activity';
import type { Gesture, IslandInput } from '../scene';
import type { Queue, QueueParts } from './index';

const COMMAND_FAILED = 'That didn’t work — try the app';

/** Turns the owner's touches into changes of the queue and commands to the phone. */
export function connectInput(
  queue: Queue,
  { overlay, haptics }: Pick<Phone, 'overlay' | 'haptics'>,
  own: (stop: Unsubscribe) => void,
): IslandInput {
  const underWay = new Set<string>();
  let focusing = Promise.resolve();

  /** What was drawn can be a moment old, and its button may since have changed or gone. */
  function latestOf(activity: Activity, drawn: Control): Control | undefined {
    if (!activity.controls.includes(drawn)) return drawn;
    const latest = queue.scene.getState().order.find(({ id }) => id === activity.id);
    return latest?.controls.find(({ id, label }) => id === drawn.id && label === drawn.label);
  }

  async function press(activity: Activity, drawn: Control): Promise<void> {
    const { id } = activity;
    const control = latestOf(activity, drawn);
    if (!control) return;
    const command = `${id} ${control.id}`;
    // A double tap must not send a reply twice.
    if (underWay.has(command)) return;
    underWay.add(command);
    queue.change(({ stage, now }) => {
      if (stage.failure?.id === id) stage.failure = null;
      stage.stir(now);
    });
    try {
      await control.run();
      queue.change(({ lineup, stage, now }) => {
        if (control.afterwards === 'dismiss') lineup.dismiss(activity);
        if (control.afterwards && stage.expandedId === id) stage.collapse(now);
      });
    } catch {
      queue.change(({ stage, now }) => {
        const { state, front } = queue.scene.getState();
        if (front?.id === id && state !== 'hidden') stage.expand(id, now);
        stage.failure = { id, message: control.failure ?? COMMAND_FAILED };
      });
    } finally {
      underWay.delete(command);
    }
  }

  function respond(gesture: Gesture, { lineup, stage, now }: QueueParts): void {
    const { state, front, bubble, typing } = queue.scene.getState();
    if (state === 'hidden') return;
    const touched = (state === 'compact' ? front : null) ?? lineup.spare?.activity;

    function expand(activity: Activity | null | undefined): void {
      if (!activity || activity.id === stage.expandedId) return;
      stage.expand(activity.id, now);
      if (stage.conditions.hapticOn) haptics.play('expand');
    }

    switch (gesture) {
      case 'hold':
        if (state !== 'expanded') expand(touched);
        return;
      case 'tap': {
        if (state === 'expanded' || !touched) return stage.stir(now);
        const opens = stage.conditions.onTap === 'open' && !touched.ringing;
        const open = opens ? findControl(touched, 'open') : undefined;
        return open ? void press(touched, open) : expand(touched);
      }
      case 'bubble':
        return expand(bubble);
      case 'swipeLeft':
      case 'swipeRight':
        return stage.turnPage(gesture === 'swipeLeft' ? 1 : -1, now);
      case 'swipeUp':
        return state === 'expanded' ? stage.collapse(now) : stage.retractPreviewLine();
      case 'swipeDown':
        // The shade has no card on which to report a failure.
        overlay.openShade().catch(() => {});
        return stage.collapse(now);
      case 'outside':
        // Android reports a tap on the keyboard as a touch outside.
        if (!typing) stage.collapse(now);
    }
  }

  const input: IslandInput = {
    press,
    gesture: (gesture) => queue.change((parts) => respond(gesture, parts)),
    setTouching: (touching) =>
      queue.change(({ stage, now }) => {
        stage.touching = touching;
        if (stage.expandedId !== null) stage.stir(now);
      }),
    setTyping(typing) {
      queue.change(({ stage, now }) => {
        stage.typingIn = typing ? stage.expandedId : null;
        if (stage.expandedId !== null) stage.stir(now);
      });
      return focusing;
    },
  };

  own(overlay.onOutsideTouch(() => input.gesture('outside')));
  own(overlay.onBack(() => input.gesture('swipeUp')));
  own(
    queue.scene.subscribe(({ typing }, last) => {
      if (typing === last.typing) return;
      focusing = overlay.setFocusable(typing).catch(() => void input.setTyping(false));
    }),
  );
  return input;
}
