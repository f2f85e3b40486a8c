import type { ActionRef, CallVerb, RawNotification } from '@/phone';

import type { SimulatedPhone } from '../phone';
import { createChannel, type Channel } from '../phone/channel';
import type { Command } from '../phone/commands';
import { shapeAt, type Shape } from './shapes';

/** What an app does when a button of its notification is pressed, by index, id or verb. */
export type Reactions = Partial<Record<ActionRef | CallVerb, () => void>>;

/** What the simulated apps run on. */
export interface Platform {
  sim: SimulatedPhone;
  /** Commands from Eyot, and from the owner's touches in the shade. */
  commands: Channel<Command>;
  /** A real shape, timed now. */
  shape(id: string, changes?: Partial<RawNotification>): RawNotification;
  /** A button with no reaction clears its notification. */
  post(notification: RawNotification, reactions?: Reactions): void;
}

export function createPlatform(sim: SimulatedPhone, shapes: Shape[]): Platform {
  const commands = createChannel<Command>();
  const reactionsByKey = new Map<string, Reactions>();

  sim.onCommand(commands.emit);
  sim.onShadeChange((event) => event.type === 'removed' && reactionsByKey.delete(event.key));
  commands.subscribe((command) => {
    if (command.type !== 'action' && command.type !== 'call') return;
    const button = command.type === 'action' ? command.action : command.verb;
    const react = reactionsByKey.get(command.key)?.[button];
    if (react) react();
    else sim.remove(command.key);
  });

  return {
    sim,
    commands,
    shape(id, changes) {
      const shape = shapes.find((each) => each.id === id);
      if (!shape) throw new Error(`There is no notification shape called “${id}”.`);
      return { ...shapeAt(shape, sim.clock.now()), ...changes };
    },
    post(notification, reactions = {}) {
      reactionsByKey.set(notification.key, reactions);
      sim.post(notification);
    },
  };
}
