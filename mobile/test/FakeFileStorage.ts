import type { FileStorage } from '@/services';

const DOCUMENTS_URI = 'file:///documents/';

/** Keeps stored files by path and temporary files by URI. */
export class FakeFileStorage implements FileStorage {
  readonly files = new Map<string, Uint8Array>();
  readonly temporaryFiles = new Map<string, Uint8Array>();
  private temporaryFileCount = 0;

  addTemporaryFile(content: string | Uint8Array, fileName = `${++this.temporaryFileCount}.jpg`) {
    const uri = `file:///cache/${fileName}`;
    this.temporaryFiles.set(uri, new Uint8Array(Buffer.from(content)));
    return uri;
  }

  readUri(uri: string) {
    const bytes = this.temporaryFiles.get(uri) ?? this.files.get(uri.replace(DOCUMENTS_URI, ''));
    if (!bytes) throw new Error(`File does not exist: uri=${uri}`);
    return bytes;
  }

  async getUri(path: string) {
    return this.files.has(path) ? DOCUMENTS_URI + path : null;
  }

  async listFiles(directory: string) {
    return [...this.files.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  async readBytes(path: string) {
    return this.readUri(DOCUMENTS_URI + path);
  }

  async readBase64(uri: string) {
    return Buffer.from(this.readUri(uri)).toString('base64');
  }

  async readText(path: string) {
    return this.files.has(path) ? Buffer.from(await this.readBytes(path)).toString() : null;
  }

  async writeFile(path: string, content: string | Uint8Array) {
    this.files.set(path, new Uint8Array(Buffer.from(content)));
  }

  async importFile(uri: string, path: string) {
    this.files.set(path, this.readUri(uri));
    this.temporaryFiles.delete(uri);
  }

  async deleteFile(path: string) {
    this.files.delete(path);
  }

  async createPhotoForm(uri: string) {
    const form = new FormData();
    form.append('photo', uri);
    return form;
  }

  createTemporaryFile(fileName: string) {
    const chunks: Uint8Array[] = [];
    return {
      append: (bytes: Uint8Array) => void chunks.push(bytes.slice()),
      close: async () => this.addTemporaryFile(Buffer.concat(chunks), fileName),
    };
  }

  async deleteTemporaryFile(uri: string) {
    this.temporaryFiles.delete(uri);
  }

  async clearTemporaryFiles() {
    this.temporaryFiles.clear();
  }
}
