/** Runs `task` once the next frame has been painted, so that the frame does not wait for it. */
export const afterPaint = (task) => void requestAnimationFrame(() => setTimeout(task));
