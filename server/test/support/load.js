export const TABLETS = 8;

/** A zone where it is now about midday, so that no run meets a midnight. */
export function middayZone() {
  const hoursWest = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}

export async function inLanes(items, work) {
  const queue = [...items];
  const lane = async () => {
    while (queue.length > 0) await work(queue.pop());
  };
  await Promise.all(Array.from({ length: TABLETS }, lane));
}
