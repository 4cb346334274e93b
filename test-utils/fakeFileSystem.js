// Stands in for expo-file-system.
export const files = new Map();

export const Paths = { cache: 'cache' };

export class File {
  constructor(...parts) {
    this.uri = parts.join('/');
  }
  bytes = async () => Uint8Array.from(Buffer.from(files.get(this.uri)));
  write = (text) => void files.set(this.uri, text);
  delete = () => void files.delete(this.uri);
}
