import { Component, type ReactNode } from 'react';

import { FailureScreen } from './failure-screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <FailureScreen reason="crash" onRetry={() => this.setState({ hasError: false })} />;
  }
}
