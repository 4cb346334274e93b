import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** The bytes of a document that was picked. The picker's copy holds names and numbers, so it is deleted. */
export async function readPicked({ uri }) {
  const copy = new File(uri);
  return copy.bytes().finally(() => copy.delete());
}

/** Hands a CSV file to the system's share sheet. The other app may read it later, so it stays in the cache. */
export async function saveCsv(name, text) {
  const file = new File(Paths.cache, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
