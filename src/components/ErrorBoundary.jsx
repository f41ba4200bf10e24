import {Component} from 'react';
import {EmptyState, Screen} from './ui';

/** Shows a recovery screen after a render error. Hooks cannot catch one. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  handleRestart = () => {
    this.props.onReset();
    this.setState({hasError: false});
  };

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          illustration="construction"
          title="Something went wrong"
          message="Hereabouts hit a snag. Your account and drafts are safe."
          action={{label: 'Start again', onPress: this.handleRestart}}
        />
      </Screen>
    );
  }
}
