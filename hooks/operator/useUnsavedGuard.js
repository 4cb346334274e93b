import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import Toast from 'react-native-toast-message';
import { askBeforeUnload } from '../../services/device/unloadGuard';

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
    finish(message) {
      isFinished.current = true;
      Toast.show({ text1: message });
      if (navigation.isFocused()) navigation.goBack();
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
