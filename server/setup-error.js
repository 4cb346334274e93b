/** A problem in the set-up, which the host can put right. The command prints it with no stack. */
export class SetupError extends Error {}
