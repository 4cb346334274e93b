/** Does nothing in the installed app, where only the focused field gets keys and reports them. */
export const watchKeyPresses = () => () => {};
