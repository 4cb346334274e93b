import { useEffect, useState } from 'react';
import { readPairingUrl } from '../domain/pairing.js';
import { watchLinks } from '../services/device/links';

/** The pairing link that has opened the app, as `{ link, onClose }`, or null. */
export function usePairingLink() {
  const [link, setLink] = useState(null);
  useEffect(() => watchLinks((url) => setLink(readPairingUrl(url))), []);
  return link && { link, onClose: () => setLink(null) };
}
