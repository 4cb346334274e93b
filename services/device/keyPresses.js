/** A tablet reports keys only to the field that has the focus, which notes them itself. */
export const watchKeyPresses = () => () => {};
