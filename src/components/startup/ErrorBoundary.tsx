import { Component, type ReactNode } from 'react';
import { hush } from '../../audio/narrator';
import { labels, pictures } from '../../content/labels';
import { reloadIfReplaced } from '../../offline/offlineCache';
import { crashReporter } from '../../state/crashes';
import { closeGate } from '../../state/gate';
import { Button } from '../Button';
import { Hero } from '../Hero';
import { Screen } from '../Screen';

/** Its children mount afresh after a crash, which puts the navigator back on its first screen. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  componentDidCatch(error: unknown): void {
    hush();
    closeGate();
    crashReporter.record(error);
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen header={<></>}>
        <Hero image={pictures.parent.crashed} title={labels.parent.crashed}>
          <Button
            testID="crash-home"
            icon="again"
            label={labels.parent.goHome}
            speaks="press"
            onPress={() => {
              void reloadIfReplaced();
              this.setState({ crashed: false });
            }}
          />
        </Hero>
      </Screen>
    );
  }
}
