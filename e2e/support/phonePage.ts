import type { FrameLocator, Locator, Page } from '@playwright/test';

import type { Desk } from '../../dev/desk/desk';
import type { PageOptions } from '../../dev/desk/options';
import type { Step } from '../../dev/replay/steps';
import type { IslandState } from '../../src/island/scene';
import type { Rect } from '../../src/phone';

/** A dev server bundles on the first request. */
const BUNDLING = { timeout: 150_000 };
const STARTING_MS = 60_000;
const WAITING = { polling: 50 };
const SWIPES = { left: [-110, 0], right: [110, 0], up: [0, -70], down: [0, 110] } as const;
/** How far below a card's top edge a finger lands, so that it meets no control. */
const GRIP_DP = 72;

interface Point {
  x: number;
  y: number;
}

export interface SceneSummary {
  state: IslandState;
  kind: string | null;
  bubble: string | null;
  order: string[];
}

/** Drives the dev page with a real pointer. Points and rectangles are in the phone's dp. */
export class PhonePage {
  readonly frame: Locator;
  /** All that is on the phone's screen. */
  readonly screen: FrameLocator;
  /** Eyot's own screens. */
  readonly app: Locator;
  readonly island: Locator;
  /** The island's compact and expanded faces. */
  readonly pill: Locator;
  readonly card: Locator;
  /** The home screen, the shade, Settings and the other apps. */
  readonly system: Locator;
  readonly desk: Locator;

  constructor(readonly page: Page) {
    this.frame = page.locator('iframe[title="Phone"]');
    this.screen = this.frame.contentFrame();
    this.app = this.screen.getByTestId('eyot-window');
    this.island = this.screen.getByTestId('overlay-window');
    this.pill = this.island.getByTestId('island-compact');
    this.card = this.island.getByTestId('island-expanded');
    this.system = this.screen.getByTestId('system');
    this.desk = page.getByRole('main');
  }

  /** Opens a phone that is set up and on its home screen, unless told otherwise. */
  async open(options: PageOptions = {}): Promise<void> {
    await this.page.goto(`/?${new URLSearchParams({ start: 'setUp', ...options })}`, BUNDLING);
    await this.ready();
  }

  async ready(): Promise<void> {
    await this.page.waitForFunction(() => window.desk?.process.getState().drawn, null, {
      timeout: STARTING_MS,
      ...WAITING,
    });
  }

  /** Runs in the page, so the function can use only its arguments. */
  async run<Result, Argument = undefined>(
    action: (desk: Desk, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const desk = await this.page.evaluateHandle(() => window.desk);
    return desk.evaluate(action as (desk: Desk, argument: unknown) => Result, argument);
  }

  playSteps(...steps: Step[]): Promise<void> {
    return this.run((desk, pageSteps) => desk.play(pageSteps), steps);
  }

  scene(): Promise<SceneSummary> {
    return this.run(({ runtime }) => {
      const { state, front, bubble, order } = runtime.island.scene.getState();
      return {
        state,
        kind: front?.kind ?? null,
        bubble: bubble?.kind ?? null,
        order: order.map(({ kind }) => kind),
      };
    });
  }

  sent(): Promise<string[]> {
    return this.run(({ sim }) => sim.sent);
  }

  skip(ms: number): Promise<void> {
    return this.run(({ sim }, by) => sim.clock.advance(by), ms);
  }

  async restart(): Promise<void> {
    await this.run((desk) => desk.restart());
  }

  /** Clicks a button on the desk. */
  async press(name: string): Promise<void> {
    await this.desk.getByRole('button', { name, exact: true }).click();
  }

  /** What the island has declared as taking touches, its bubble last, once it has grown to fit. */
  async touchable(): Promise<[Rect, ...Rect[]]> {
    const found = await this.page.waitForFunction(
      () => {
        const { sim, runtime } = window.desk;
        const touchable = sim.window.getState().area?.touchable ?? [];
        const screen = document.querySelector('iframe')!.contentDocument!;
        const face = `[data-testid="island-${runtime.island.scene.getState().state}"]`;
        const box = screen
          .querySelector(`[data-testid="island"]:has(${face})`)
          ?.getBoundingClientRect();
        const sides = ['x', 'y', 'width', 'height'] as const;
        const [declared] = touchable;
        return (
          box &&
          declared &&
          sides.every((side) => Math.abs(box[side] - declared[side]) < 1) &&
          touchable
        );
      },
      null,
      WAITING,
    );
    return (await found.jsonValue()) as [Rect, ...Rect[]];
  }

  /** Where a point on the phone's screen lies on the page, however the phone is scaled. */
  toPage(point: Point): Promise<Point> {
    return this.frame.evaluate((frame, { x, y }) => {
      const box = frame.getBoundingClientRect();
      const scale = box.width / frame.clientWidth;
      return { x: box.x + x * scale, y: box.y + y * scale };
    }, point);
  }

  async tapAt(point: Point): Promise<void> {
    const { x, y } = await this.toPage(point);
    await this.page.mouse.click(x, y);
  }

  async drag(from: Point, to: Point): Promise<void> {
    const [start, end] = await Promise.all([this.toPage(from), this.toPage(to)]);
    const { mouse } = this.page;
    await mouse.move(start.x, start.y);
    // Sent together, so that a slow machine cannot turn the start of a drag into a hold.
    await Promise.all([
      mouse.down(),
      mouse.move((2 * start.x + end.x) / 3, (2 * start.y + end.y) / 3),
    ]);
    await mouse.move(end.x, end.y, { steps: 4 });
    await mouse.up();
  }

  async tap(): Promise<void> {
    await this.tapAt(await this.grip());
  }

  async tapBubble(): Promise<void> {
    await this.page.waitForFunction(
      () => window.desk.sim.window.getState().area?.touchable[1],
      null,
      WAITING,
    );
    const { x, y, width, height } = (await this.touchable()).at(-1)!;
    await this.tapAt({ x: x + width / 2, y: y + height / 2 });
  }

  async tapOutside(): Promise<void> {
    const [{ y, height }] = await this.touchable();
    await this.tapAt({ x: 4, y: y + height + 60 });
  }

  /** Keeps a finger on the island until it has expanded. */
  async hold(): Promise<void> {
    const { x, y } = await this.toPage(await this.grip());
    await this.page.mouse.move(x, y);
    await this.page.mouse.down();
    await this.page.waitForFunction(
      () => window.desk.runtime.island.scene.getState().state === 'expanded',
      null,
      WAITING,
    );
    await this.page.mouse.up();
  }

  async swipe(direction: keyof typeof SWIPES): Promise<void> {
    const from = await this.grip();
    const [across, down] = SWIPES[direction];
    await this.drag(from, { x: from.x + across, y: from.y + down });
  }

  private async grip(): Promise<Point> {
    const [{ x, y, width, height }] = await this.touchable();
    return { x: x + width / 2, y: y + Math.min(height / 2, GRIP_DP) };
  }
}
