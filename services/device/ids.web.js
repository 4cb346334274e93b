// The browser's own randomUUID exists only over HTTPS.
import { v4 } from 'uuid';

export const newId = () => v4();
