/** An installed app has no tab to close or reload. */
export const askBeforeUnload = () => () => {};
