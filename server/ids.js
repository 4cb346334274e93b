import { hash, randomBytes } from 'node:crypto';
import { v7 } from 'uuid';

/** Version 7 ids sort in the order that they were made, so new rows share the end of an index. */
export const newId = () => v7();

export const newSecret = (bytes = 32) => randomBytes(bytes).toString('base64url');

export const digest = (text) => hash('sha256', text, 'base64url');
