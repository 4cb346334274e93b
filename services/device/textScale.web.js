/** A browser's text size setting shows only in the root font size, normally 16 pixels. */
export const systemTextScale = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
