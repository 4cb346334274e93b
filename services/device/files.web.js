const DOWNLOAD_TIME = 30_000;

export const readPicked = ({ file }) => file.arrayBuffer();

export async function saveCsv(name, text) {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_TIME);
}
