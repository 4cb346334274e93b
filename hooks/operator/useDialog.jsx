import { useState } from 'react';

/**
 * Gives the open `dialog` to draw, and `open(Dialog, props)`. The dialog gets an `onClose` too.
 * `first` is a `[Dialog, props]` that is open from the start.
 */
export function useDialog(first) {
  const [[Dialog, props], setShown] = useState(first || []);
  return {
    dialog: Dialog && <Dialog {...props} onClose={() => setShown([])} />,
    open: (...shown) => setShown(shown),
  };
}
