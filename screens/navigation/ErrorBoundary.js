import * as SplashScreen from 'expo-splash-screen';
import { Component } from 'react';

import FailureScreen from './FailureScreen';

export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    SplashScreen.hide();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        body="Your log is safe. Go by your tachograph until the countdowns are back."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
