/** A problem that the host can put right. The command prints its message with no stack. */
export class PlainError extends Error {}
