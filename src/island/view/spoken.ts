import type { ViewProps } from 'react-native';

import type { Wording } from '../activity';
import type { Gesture, IslandInput } from '../scene';

const ACTIONS = {
  activate: { label: undefined, gesture: 'hold' },
  expand: { label: 'Expand', gesture: 'hold' },
  collapse: { label: 'Collapse', gesture: 'swipeUp' },
  next: { label: 'Next activity', gesture: 'swipeLeft' },
  previous: { label: 'Previous activity', gesture: 'swipeRight' },
} as const satisfies Record<string, { label: string | undefined; gesture: Gesture }>;

type ActionName = keyof typeof ACTIONS;

export interface Standing {
  expanded: boolean;
  pageIndex: number;
  pageCount: number;
  /** The shell shows the recording dot beside this activity. */
  redDot: boolean;
}

/** All that an activity says, each thing once. */
export function summaryOf({ source, status, title, detail, value, more = [] }: Wording): string {
  const phrases = [...new Set([source, status, title, detail, value, ...more])];
  return phrases.filter(Boolean).join(', ');
}

/** What lets TalkBack read the island and do what holds and swipes do. */
export function spoken(summary: string, standing: Standing, input: IslandInput | null): ViewProps {
  if (!input) return {};
  const { expanded, pageIndex, pageCount, redDot } = standing;
  const paged = pageCount > 1;
  const names: ActionName[] = expanded ? ['collapse'] : ['activate', 'expand'];
  if (paged) names.push('next', 'previous');
  return {
    accessible: true,
    role: 'group',
    'aria-label': [
      summary,
      redDot && 'screen recording is on',
      paged && `${pageIndex + 1} of ${pageCount}`,
    ]
      .filter(Boolean)
      .join(', '),
    accessibilityActions: names.map((name) => ({ name, label: ACTIONS[name].label })),
    onAccessibilityAction({ nativeEvent }) {
      const name = names.find((each) => each === nativeEvent.actionName);
      if (name) input.gesture(ACTIONS[name].gesture);
    },
  };
}
