/** An installed app has no tab whose title could show a count. */
export const showCountInTitle = () => () => {};
