import { Component } from 'react';
import { useSelector } from 'react-redux';
import { TIMING } from '../../constants/timing';
import { useTexts } from '../../hooks/useTexts';
import { selectSide } from '../../redux/selectSide';
import { reportCrash } from '../../services/device/crashReports';
import { relockIfKiosk } from '../../services/kioskLock';
import { EmptyMessage } from '../common/EmptyMessage';

function CrashMessage() {
  const key = useSelector(selectSide) === 'kiosk' ? 'notice.trouble' : 'forStaff.trouble';
  return <EmptyMessage icon="warning" as="subheading" heading={1} text={useTexts()(key)} />;
}

/**
 * Starts its children afresh after a render error, which on a kiosk means the welcome screen.
 * An error straight after another shows the staff message for a while, so it cannot spin.
 */
export class CrashBoundary extends Component {
  state = { crashed: false };
  timer = null;

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    reportCrash(error);
    relockIfKiosk();
    if (this.timer === null) this.recover();
  }

  componentWillUnmount() {
    clearTimeout(this.timer);
  }

  recover() {
    this.timer = setTimeout(() => {
      this.timer = null;
      if (this.state.crashed) this.recover();
    }, TIMING.crashRetry);
    this.setState({ crashed: false });
  }

  render() {
    return this.state.crashed ? <CrashMessage /> : this.props.children;
  }
}
