import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { TIMING } from '../../constants/timing';
import { reportCrash } from '../../services/device/crashReports';
import { Spinner } from './Spinner';

const styles = StyleSheet.create({ waiting: { flex: 1 } });

/**
 * A component whose code the web build fetches apart from the rest. Unlike React.lazy it tries
 * again after a failed fetch, and once `preload` has finished it draws with no delay.
 */
export function lazyScreen(load, name) {
  let Loaded = null;
  const preload = () =>
    load().then(
      (module) => (Loaded = module[name]),
      (error) => reportCrash(error),
    );

  function LazyScreen(props) {
    const [tries, setTries] = useState(0);
    const [Component, setComponent] = useState(() => Loaded);
    useEffect(() => {
      if (Component) return undefined;
      const timer = setTimeout(setTries, TIMING.probeIntervalOffline, tries + 1);
      preload().then((found) => setComponent(() => found));
      return () => clearTimeout(timer);
    }, [Component, tries]);
    return Component ? <Component {...props} /> : <Spinner style={styles.waiting} />;
  }
  return Object.assign(LazyScreen, { preload });
}
