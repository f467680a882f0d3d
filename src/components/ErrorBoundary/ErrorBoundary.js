import { Component } from 'react';
import { ServicesContext } from '../../hooks/useServices.js';
import { ErrorFallback } from './ErrorFallback.js';

/** Catches rendering errors. A reset mounts the screens anew; the store and the lock are unaffected. */
export class ErrorBoundary extends Component {
  static contextType = ServicesContext;

  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.context.reportError(error);
  }

  render() {
    if (this.state.hasError) {
      return <ErrorFallback onReset={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
