import { Component, createElement } from 'react';

/** Replaces the preset's Modal, which never calls onDismiss. Like iOS, it calls it some time after hiding. */
export default class MockModal extends Component {
  componentDidUpdate(previousProps) {
    if (previousProps.visible && !this.props.visible) {
      this.dismissalTimer = setTimeout(() => this.props.onDismiss?.(), 50);
    }
  }

  componentWillUnmount() {
    clearTimeout(this.dismissalTimer);
  }

  render() {
    return this.props.visible ? createElement('Modal', this.props) : null;
  }
}
