import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { TIMING } from '../../constants/timing';
import { reportCrash } from '../../services/device/crashReports';
import { AfterPaint } from './AfterPaint';
import { Spinner } from './Spinner';

const styles = StyleSheet.create({ waiting: { flex: 1 } });

const Waiting = () => <Spinner style={styles.waiting} />;

/**
 * A component whose code the web build fetches apart from the rest. Until then `Fallback` gets its props.
 * Unlike React.lazy it tries again after a failed fetch, and once `preload` has finished it draws with no delay.
 */
export function lazyComponent(load, name, Fallback = Waiting) {
  let Loaded = null;
  const preload = () =>
    load().then(
      (module) => (Loaded = module[name]),
      (error) => reportCrash(error),
    );

  function Lazy(props) {
    const [tries, setTries] = useState(0);
    const [Component, setComponent] = useState(() => Loaded);
    useEffect(() => {
      if (Component) return undefined;
      const timer = setTimeout(setTries, TIMING.probeIntervalOffline, tries + 1);
      preload().then((found) => setComponent(() => found));
      return () => clearTimeout(timer);
    }, [Component, tries]);
    return Component ? <Component {...props} /> : <Fallback {...props} />;
  }
  return Object.assign(Lazy, { preload });
}

/** The same for a costly part of a screen. The screen is always painted with the light `Fallback` first. */
export function lazyAfterPaint(load, name, Fallback) {
  const Lazy = lazyComponent(load, name, Fallback);
  const Later = (props) => (
    <AfterPaint fallback={<Fallback {...props} />}>
      <Lazy {...props} />
    </AfterPaint>
  );
  return Object.assign(Later, { preload: Lazy.preload });
}
