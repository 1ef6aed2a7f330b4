import { Component } from "react";
import type { ReactNode } from "react";

interface Props {
  onError(error: unknown): void;
  fallback(recover: () => void): ReactNode;
  children: ReactNode;
}

/** React offers error boundaries only as classes. */
export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    return this.state.failed
      ? this.props.fallback(() => this.setState({ failed: false }))
      : this.props.children;
  }
}
