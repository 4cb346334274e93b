import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { askBeforeUnload } from '../../services/device/unloadGuard';
import { showDone } from '../../services/toasts';

/** Holds back every way out of a form with unsaved text, until the operator has been asked. */
export function useUnsavedGuard(dirty) {
  const navigation = useNavigation();
  const [held, setHeld] = useState(null);
  const isFinished = useRef(false);

  const guarded = (leave) => (dirty && !isFinished.current ? setHeld({ leave }) : leave());

  usePreventRemove(dirty, ({ data }) => guarded(() => navigation.dispatch(data.action)));
  useEffect(() => (dirty ? askBeforeUnload() : undefined), [dirty]);

  return {
    guarded,
    /** Leaves with no question, and says what was done. */
    finish(message, leave = navigation.goBack) {
      isFinished.current = true;
      showDone(message);
      if (navigation.isFocused()) leave();
    },
    dialog: held && {
      onCancel: () => setHeld(null),
      onConfirm() {
        setHeld(null);
        held.leave();
      },
    },
  };
}
