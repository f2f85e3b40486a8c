import { Component, type ContextType, type ReactNode } from 'react';

import { RuntimeContext } from '@/runtime/useRuntime';

interface ContainedProps {
  /** After a failure, the children get another try whenever this changes. */
  retryOn: unknown;
  fallback?: ReactNode;
  children: ReactNode;
}

interface ContainedState {
  tried: unknown;
  failed: boolean;
}

/** Keeps a view that throws from taking the island down. */
export class Contained extends Component<ContainedProps, ContainedState> {
  static override contextType = RuntimeContext;
  override state = { tried: this.props.retryOn, failed: false };
  private reported = false;

  static getDerivedStateFromError(): Partial<ContainedState> {
    return { failed: true };
  }

  static getDerivedStateFromProps(
    { retryOn }: ContainedProps,
    { tried }: ContainedState,
  ): ContainedState | null {
    return retryOn === tried ? null : { tried: retryOn, failed: false };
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
