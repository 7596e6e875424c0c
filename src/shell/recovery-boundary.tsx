import { Component, type ReactNode } from 'react';

import { Button } from '@/ui/button';
import { CoverScreen } from '@/ui/cover-screen';

type RecoveryBoundaryProps = Readonly<{
  onError: () => void;
  children: ReactNode;
}>;

/** Replaces a tree that threw while rendering with a screen that mounts it again. */
export class RecoveryBoundary extends Component<RecoveryBoundaryProps> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <CoverScreen
        title="Something went wrong"
        message="Everything you saved is still in your logbook."
        footer={
          <Button
            label="Reopen Sennight"
            onPress={() => this.setState({ hasFailed: false })}
          />
        }
      />
    );
  }
}
