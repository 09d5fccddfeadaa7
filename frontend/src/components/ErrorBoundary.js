import { Component } from 'react';

/**
 * Shows `FallbackComponent` after a render error in `children`. It renders them again when the
 * fallback calls `onRetry` or when `resetKey` changes.
 */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidUpdate(previousProps, previousState) {
    if (previousState.hasError && previousProps.resetKey !== this.props.resetKey) {
      this.clearError();
    }
  }

  clearError = () => this.setState({ hasError: false });

  render() {
    const { FallbackComponent, children } = this.props;
    return this.state.hasError ? <FallbackComponent onRetry={this.clearError} /> : children;
  }
}
