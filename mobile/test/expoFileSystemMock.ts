/** An in-memory `expo-file-system` that fails where the native module does. */
export const contentsByUri = new Map<string, Buffer>();
const directoryUris = new Set(['file:///cache', 'file:///documents']);

function joinUri(parts: (string | Directory)[]) {
  return parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
}

export class Directory {
  uri: string;

  constructor(...parts: (string | Directory)[]) {
    this.uri = joinUri(parts);
  }

  get exists() {
    return directoryUris.has(this.uri);
  }

  create() {
    directoryUris.add(this.uri);
  }

  list() {
    if (!this.exists) throw new Error(`Directory does not exist: uri=${this.uri}`);
    return [...contentsByUri.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
}

export class File {
  uri: string;

  constructor(...parts: (string | Directory)[]) {
    this.uri = joinUri(parts);
  }

  get exists() {
    return contentsByUri.has(this.uri);
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get size() {
    return this.readContent().length;
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  private readContent() {
    if (!this.exists) throw new Error(`File does not exist: uri=${this.uri}`);
    return contentsByUri.get(this.uri)!;
  }

  create() {
    this.write('');
  }

  write(content: string | Uint8Array, { append = false } = {}) {
    contentsByUri.set(
      this.uri,
      Buffer.concat([...(append ? [this.readContent()] : []), Buffer.from(content)]),
    );
  }

  open() {
    const content = this.readContent();
    return {
      offset: 0,
      readBytes(length: number) {
        return new Uint8Array(content.subarray(this.offset, this.offset + length));
      },
      close() {},
    };
  }

  async text() {
    return this.readContent().toString();
  }

  async base64() {
    return this.readContent().toString('base64');
  }

  delete() {
    this.readContent();
    contentsByUri.delete(this.uri);
  }

  async move(destination: File, { overwrite = false } = {}) {
    if (!destination.parentDirectory.exists || (destination.exists && !overwrite)) {
      throw new Error(`Cannot move file: destination=${destination.uri}`);
    }
    destination.write(this.readContent());
    this.delete();
    this.uri = destination.uri;
  }
}

export const FileMode = { ReadOnly: 'r' };
export const Paths = {
  cache: new Directory('file:///cache'),
  document: new Directory('file:///documents'),
};
