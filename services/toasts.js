import Toast from 'react-native-toast-message';
import { TIMING } from '../constants/timing';

/** Says that something was done. With `onUndo` it stays longer, and has an Undo button. */
export const showDone = (text1, onUndo) =>
  Toast.show({ text1, props: { onUndo }, ...(onUndo && { visibilityTime: TIMING.undoToast }) });

export const showFailure = (text1) => Toast.show({ type: 'error', text1 });

export const hideToast = () => Toast.hide();
