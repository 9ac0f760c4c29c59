import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { Screen } from './screen/Screen';
import { EmptyState } from './States';

/** A fault in one screen leaves the child a way on, rather than a blank page. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    const action = {
      label: t('common.tryAgain'),
      onPress: () => this.setState({ hasCrashed: false }),
    };
    return (
      <Screen title={t('kit.crash.title')}>
        <EmptyState
          mood="oops"
          title={t('kit.crash.what')}
          message={t('kit.crash.next')}
          action={action}
        />
      </Screen>
    );
  }
}
