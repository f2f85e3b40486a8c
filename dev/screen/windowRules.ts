import { watch } from '@/lib/readable';
import type { Rect, Unsubscribe } from '@/phone';

import type { WindowControls } from '../phone/overlay';

const REST_OF_A_TOUCH = [
  'mousedown',
  'pointermove',
  'mousemove',
  'pointerup',
  'mouseup',
  'click',
] as const;

function covers({ x, y, width, height }: Rect, { clientX, clientY }: MouseEvent): boolean {
  return clientX >= x && clientX < x + width && clientY >= y && clientY < y + height;
}

/**
 * Makes an element behave as the overlay window does: it shows only the drawn area, takes only
 * the touches that begin in the touchable area, and takes typing only once it has asked for focus.
 */
export function governWindow(surface: HTMLElement, controls: WindowControls): Unsubscribe {
  const listening = new AbortController();
  const first = { capture: true, signal: listening.signal };
  let passingThrough = false;

  // A browser hits whatever is drawn, so a touch on the glow has to be handed on.
  function passThrough(event: MouseEvent): void {
    if (!passingThrough || !surface.contains(event.target as Node)) return;
    event.stopImmediatePropagation();
    const Kind = event instanceof PointerEvent ? PointerEvent : MouseEvent;
    document
      .elementsFromPoint(event.clientX, event.clientY)
      .find((element) => !surface.contains(element))
      ?.dispatchEvent(new Kind(event.type, event));
  }

  function beginTouch(event: PointerEvent): void {
    if (!event.isTrusted) return;
    const { area } = controls.window.getState();
    passingThrough = !area?.touchable.some((rect) => covers(rect, event));
    passThrough(event);
    if (area && passingThrough) controls.touchOutside();
  }

  function guardTyping(event: Event): void {
    if (!controls.window.getState().focusable) event.preventDefault();
  }

  addEventListener('pointerdown', beginTouch, first);
  REST_OF_A_TOUCH.forEach((type) => addEventListener(type, passThrough, first));
  addEventListener('keydown', () => (passingThrough = false), first);
  surface.addEventListener('beforeinput', guardTyping, first);

  const stopClipping = watch([controls.window], () => {
    const drawn = controls.window.getState().area?.drawn;
    surface.style.visibility = drawn ? '' : 'hidden';
    surface.style.clipPath = drawn
      ? `xywh(${drawn.x}px ${drawn.y}px ${drawn.width}px ${drawn.height}px)`
      : 'inset(50%)';
  });

  return () => {
    listening.abort();
    stopClipping();
  };
}
