import { Component, type ContextType, type ReactNode } from 'react';

import { RuntimeContext } from '@/runtime/useRuntime';

import type { Activity } from '../activity';

interface ContainedProps {
  /** Its next update gets another try. */
  activity: Activity;
  fallback?: ReactNode;
  children: ReactNode;
}

interface ContainedState {
  tried: Activity;
  failed: boolean;
}

/** Keeps a view that throws from taking the island down. */
export class Contained extends Component<ContainedProps, ContainedState> {
  static override contextType = RuntimeContext;
  override state = { tried: this.props.activity, failed: false };
  private reported = false;

  static getDerivedStateFromError(): Partial<ContainedState> {
    return { failed: true };
  }

  static getDerivedStateFromProps(
    { activity }: ContainedProps,
    { tried }: ContainedState,
  ): ContainedState | null {
    return activity === tried ? null : { tried: activity, failed: false };
  }

  override componentDidCatch(error: unknown): void {
    const runtime = this.context as ContextType<typeof RuntimeContext>;
    if (!this.reported) void runtime?.crashes.record(error);
    this.reported = true;
  }

  override render(): ReactNode {
    return this.state.failed ? this.props.fallback : this.props.children;
  }
}
