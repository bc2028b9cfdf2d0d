import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { FailureScreen } from './FailureScreen';

/** Keeps a render error, which React logs, from ending the process that records drives. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        icon={TriangleAlert}
        title="Something went wrong"
        message="This screen couldn’t be shown. Your saved trips are safe."
        onRetry={() => {
          this.setState({ hasError: false });
        }}
      />
    );
  }
}
