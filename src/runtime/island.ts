import type { ActivityModule, ModuleContext } from '@/activities/module';
import { ACTIVITY_MODULES, type ActivityKind } from '@/activities/registry';
import type { Activity } from '@/island/activity';
import { createQueue } from '@/island/queue';
import { conditionsOf, type Conditions } from '@/island/queue/conditions';
import { connectInput } from '@/island/queue/input';
import type { IslandInput, Scene } from '@/island/scene';
import { watch, type Readable } from '@/lib/readable';
import { SECOND } from '@/lib/time';
import { showsOnIsland } from '@/stores/apps';
import { sameLook } from '@/stores/look';

const SAMPLE_MS = 5 * SECOND;
/** Above all that does not ring, so that the owner sees it. */
const SAMPLE_PRIORITY = 80;

export interface Island extends IslandInput {
  scene: Readable<Scene>;
  /** Shows a module's preview on the real island for a few seconds. */
  showSample(kind: ActivityKind): void;
}

/** Starts every module and feeds what the owner's switches and rules admit to one queue. */
export function startIsland(context: ModuleContext): Island {
  const { phone, facts, stores, own } = context;
  const { screen, system, access, foregroundApp } = facts;
  const { settings, hiddenApps, modules, appRules } = stores;

  function conditions(): Conditions {
    return conditionsOf({
      settings: settings.getState(),
      hiddenApps: hiddenApps.getState().packages,
      screen: screen.getState(),
      system: system.getState(),
      access: access.getState(),
      foregroundApp: foregroundApp.getState(),
    });
  }

  const queue = createQueue(phone.clock, conditions());
  own(queue.stop);
  own(
    watch([screen, system, access, foregroundApp, settings, hiddenApps, modules, appRules], () =>
      queue.change(({ stage }) => {
        stage.conditions = conditions();
      }),
    ),
  );
  own(
    settings.subscribe((next, last) => {
      if (!sameLook(next, last)) queue.change(({ stage, now }) => stage.stir(now));
    }),
  );

  for (const [name, module] of Object.entries<ActivityModule>(ACTIVITY_MODULES)) {
    const { switchedBy, needs } = module;
    const admits = ({ ruledBy }: Activity): boolean =>
      (!switchedBy || modules.getState()[switchedBy]) &&
      (!needs || access.getState().granted[needs]) &&
      (!ruledBy || showsOnIsland(appRules.getState(), ruledBy));
    module.start(context, (activities) =>
      queue.change(({ lineup }) => lineup.offer(name, { activities, admits })),
    );
  }

  const input = connectInput(queue, phone, own);
  // While the island holds the keyboard, no other app can have it.
  own(foregroundApp.subscribe(() => void input.setTyping(false)));

  return {
    ...input,
    scene: queue.scene,
    showSample: (kind) =>
      queue.change(({ lineup, now }) => {
        const sample: Activity = {
          ...ACTIVITY_MODULES[kind].preview(now, system.getState()),
          id: 'sample',
          edition: now,
          priority: SAMPLE_PRIORITY,
          displayMs: SAMPLE_MS,
          ringing: false,
          onRequest: false,
        };
        lineup.offer('sample', { activities: [sample], admits: () => true });
      }),
  };
}
