import { useEffect, useEffectEvent } from 'react';

export function HardwareKeys({ onKey, onEnter, onEscape }) {
  const onKeyDown = useEffectEvent((event) => {
    const { key, repeat, ctrlKey, metaKey, target } = event;
    if (ctrlKey || metaKey) return;
    if (key === 'Backspace' || key === 'Delete') onKey?.('delete');
    else if (/^[\d+]$/.test(key) && !repeat) onKey?.(key);
    else if (key === 'Escape') onEscape?.();
    // Enter on a button that was tabbed to presses that button.
    else if (key === 'Enter' && !repeat && !target.closest('button')) onEnter?.();
  });
  useEffect(() => {
    const listener = (event) => onKeyDown(event);
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, []);
  return null;
}
