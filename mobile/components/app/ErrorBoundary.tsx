import { Component, type ReactNode } from 'react';
import { RecoveryScreen } from './RecoveryScreen';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <RecoveryScreen
        title="Something went wrong"
        message="Leafmark couldn’t show this screen. Your saved finds are safe."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
