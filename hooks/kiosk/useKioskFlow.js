import { useEffect, useState, useSyncExternalStore } from 'react';
import { createKioskFlow } from '../../services/kioskFlow';

/** One value of the kiosk's state. A component is drawn again only when that value changes. */
export const useFlowValue = (flow, select) =>
  useSyncExternalStore(flow.subscribe, () => select(flow.getState()));

/** The kiosk's events, with the state that picks its screen. What a key changes is left to `useFlowValue`. */
export function useKioskFlow() {
  const [flow] = useState(createKioskFlow);
  useEffect(() => flow.goHome, [flow]);
  return {
    ...flow,
    screen: useFlowValue(flow, (state) => state.screen),
    screenKey: useFlowValue(flow, (state) => state.screenKey),
    language: useFlowValue(flow, (state) => state.language),
    member: useFlowValue(flow, (state) => state.member),
  };
}
