/** The phone's disk, by address. As on the real one, writing needs the folder, and a slash in a name means a folder. */
export const disk = new Map<string, Uint8Array | 'folder'>();

export const Paths = { cache: 'file:///cache', document: 'file:///documents' };

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get exists() {
    return disk.has(this.uri);
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of disk.keys()) if (uri.startsWith(this.uri)) disk.delete(uri);
  }
}

export class Directory extends Entry {
  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    disk.set(this.uri, 'folder');
  }
}

export class File extends Entry {
  get size() {
    return disk.get(this.uri).length;
  }

  write(bytes: Uint8Array) {
    if (!disk.has(this.uri.replace(/\/[^/]*$/, ''))) throw new Error(`${this.uri} has no folder`);
    disk.set(this.uri, bytes);
  }

  async arrayBuffer() {
    return disk.get(this.uri).buffer;
  }

  async move(destination: File) {
    if (destination.exists) throw new Error(`${destination.uri} already exists`);
    destination.write(disk.get(this.uri));
    this.delete();
  }
}
