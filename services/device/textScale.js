/** How much larger than normal the owner has set the system's text. */
export const systemTextScale = (fontScale) => fontScale;
