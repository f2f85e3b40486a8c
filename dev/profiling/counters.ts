/** Work done by Eyot's process since it started. */
export interface WorkCounts {
  /** Measured with the page's `performance.now()`. */
  elapsedMs: number;
  /** Draw passes on a WebGL canvas. */
  drawCount: number;
  /** React commits that rendered at least one of Eyot's components. */
  renderCount: number;
  /** Fired timeouts, intervals and `phone.clock` deadlines. */
  timerCount: number;
  /** Excludes Skia's web view, which requests every frame while it is mounted. */
  frameCallbackCount: number;
  /** Time during which the overlay's `framesNeeded` was true. */
  framesNeededMs: number;
}

declare global {
  interface Window {
    getWorkCounts(): WorkCounts;
  }
}

/** The fields that are read from the tree that React passes to its DevTools hook. */
interface Fiber {
  flags: number;
  child: Fiber | null;
  sibling: Fiber | null;
  alternate: Fiber | null;
  stateNode: unknown;
}

type Callback = (...args: never[]) => unknown;

/** A Playwright init script for the phone's iframe. It is serialised, so it must be self-contained. */
export function installCounters(): void {
  if (!window.frameElement || location.href === 'about:blank') return;
  const { sim } = window.parent.desk;
  const counts = {
    drawCount: 0,
    renderCount: 0,
    timerCount: 0,
    frameCallbackCount: 0,
    framesNeededMs: 0,
  };

  function interceptArguments(
    target: object,
    methodName: string,
    mapArguments: (args: unknown[]) => unknown[],
  ): void {
    const original = Reflect.get(target, methodName);
    Reflect.set(target, methodName, function (this: unknown, ...args: unknown[]) {
      return original.apply(this, mapArguments(args));
    });
  }

  function wrapCallbacks(
    target: object,
    methodName: string,
    wrapCallback: (callback: Callback) => Callback,
  ): void {
    interceptArguments(target, methodName, (args) =>
      args.map((arg) => (typeof arg === 'function' ? wrapCallback(arg as Callback) : arg)),
    );
  }

  // All WebGL calls before the next microtask belong to one draw pass.
  let isDrawing = false;
  function countDraw(args: unknown[]): unknown[] {
    if (isDrawing) return args;
    counts.drawCount += 1;
    isDrawing = true;
    queueMicrotask(() => {
      isDrawing = false;
    });
    return args;
  }
  for (const methodName of Object.keys(WebGL2RenderingContext.prototype)) {
    if (/^(clear$|draw(Arrays|Elements|Range))/.test(methodName)) {
      interceptArguments(WebGL2RenderingContext.prototype, methodName, countDraw);
    }
  }

  function wrapTimerCallback(callback: Callback): Callback {
    return (...args) => {
      counts.timerCount += 1;
      callback(...args);
    };
  }
  wrapCallbacks(window, 'setTimeout', wrapTimerCallback);
  wrapCallbacks(window, 'setInterval', wrapTimerCallback);
  wrapCallbacks(sim.phone.clock, 'schedule', wrapTimerCallback);

  const skiaCallbacks = new WeakSet<Callback>();
  wrapCallbacks(window, 'requestAnimationFrame', (callback) => (...args) => {
    const previousDrawCount = counts.drawCount;
    callback(...args);
    if (counts.drawCount > previousDrawCount) skiaCallbacks.add(callback);
    if (!skiaCallbacks.has(callback)) counts.frameCallbackCount += 1;
  });

  // The simulated system UI shares Eyot's React root, so only fibers in these windows count.
  const EYOT_WINDOWS = '[data-testid="overlay-window"], [data-testid="eyot-window"]';
  const PERFORMED_WORK_FLAG = 1;
  function didEyotRender(fiber: Fiber, isParentInEyot: boolean): boolean {
    const { stateNode, alternate } = fiber;
    const isInEyot =
      isParentInEyot || (stateNode instanceof Element && stateNode.matches(EYOT_WINDOWS));
    if (isInEyot && fiber.flags & PERFORMED_WORK_FLAG) return true;
    if (fiber.child === alternate?.child) return false;
    for (let child = fiber.child; child; child = child.sibling) {
      if (didEyotRender(child, isInEyot)) return true;
    }
    return false;
  }
  Reflect.set(window, '__REACT_DEVTOOLS_GLOBAL_HOOK__', {
    supportsFiber: true,
    renderers: new Map(),
    inject: () => 1,
    onCommitFiberRoot(_rendererId: number, root: { current: Fiber; containerInfo: unknown }) {
      const isSkiaRoot = !(root.containerInfo instanceof Element);
      if (didEyotRender(root.current, isSkiaRoot)) counts.renderCount += 1;
    },
  });

  let lastUpdateTime = performance.now();
  function updateFramesNeededMs(framesNeeded: boolean): void {
    const now = performance.now();
    if (framesNeeded) counts.framesNeededMs += now - lastUpdateTime;
    lastUpdateTime = now;
  }
  sim.window.subscribe((_state, previousState) => updateFramesNeededMs(previousState.framesNeeded));

  window.getWorkCounts = () => {
    updateFramesNeededMs(sim.window.getState().framesNeeded);
    return { ...counts, elapsedMs: lastUpdateTime };
  };
}
