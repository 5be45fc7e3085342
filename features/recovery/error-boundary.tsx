import { hideAsync } from 'expo-splash-screen';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { RecoveryScreen } from '@/features/recovery/recovery-screen';

type State = { hasError: boolean };

/** Catches render errors. The stores and the sync loop live outside React, so they keep running. */
export class ErrorBoundary extends Component<PropsWithChildren, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    void hideAsync();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <RecoveryScreen
        title="That screen didn't open"
        message="Something went wrong on our side. Everything you've logged is safe."
      >
        <Button label="Back to my journal" onPress={() => this.setState({ hasError: false })} />
      </RecoveryScreen>
    );
  }
}
