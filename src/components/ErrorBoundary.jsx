import { Component } from 'react';

import { i18n } from '../i18n/i18n';
import { RecoveryScreen } from './RecoveryScreen';

/** Replaces a tree that failed to render. Its action mounts the tree again from the start. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <RecoveryScreen
        title={i18n.t('crash.title')}
        message={i18n.t('crash.message')}
        actionLabel={i18n.t('crash.action')}
        onRecover={() => this.setState({ hasError: false })}
      />
    );
  }
}
