import { Component, type PropsWithChildren, type ReactNode } from "react";
import { Button } from "@/components/ui/controls/Button";
import { BrandScreen } from "@/components/ui/screen/BrandScreen";

type ErrorBoundaryProps = PropsWithChildren<{ onError(error: unknown): void }>;

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces `children` with the recovery screen after a render error, and mounts them anew on request. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <BrandScreen
        title="Something went wrong"
        message="Your saved controllers and cameras are safe. If you were arming or locking something, check it after you restart."
      >
        <Button
          label="Restart Porchlight"
          icon="restart"
          onPress={() => this.setState({ hasError: false })}
        />
      </BrandScreen>
    );
  }
}
