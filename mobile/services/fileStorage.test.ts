import { contentsByUri, File } from '@/test/expoFileSystemMock';

import { deviceFileStorage } from './fileStorage';

jest.mock('expo-file-system', () => require('@/test/expoFileSystemMock'));

beforeEach(() => contentsByUri.clear());

describe('deviceFileStorage', () => {
  it('resolves a path against the documents directory', async () => {
    await deviceFileStorage.writeFile('photos/a.jpg', 'photo');
    expect(await deviceFileStorage.getUri('photos/a.jpg')).toBe('file:///documents/photos/a.jpg');
  });

  it('has no URI for a missing file', async () => {
    expect(await deviceFileStorage.getUri('photos/missing.jpg')).toBeNull();
  });

  it('replaces an existing file', async () => {
    await deviceFileStorage.writeFile('content/a.json', 'old');
    await deviceFileStorage.writeFile('content/a.json', 'new');
    expect(await deviceFileStorage.readText('content/a.json')).toBe('new');
  });

  it('keeps the old content when a write fails', async () => {
    await deviceFileStorage.writeFile('content/a.json', 'old');
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });
    await expect(deviceFileStorage.writeFile('content/a.json', 'new')).rejects.toThrow('ENOSPC');
    expect(await deviceFileStorage.readText('content/a.json')).toBe('old');
  });

  it('moves an imported file out of the cache', async () => {
    new File('file:///cache/picked.jpg').write('photo');
    await deviceFileStorage.importFile('file:///cache/picked.jpg', 'photos/a.jpg');
    expect([...contentsByUri.keys()]).toEqual(['file:///documents/photos/a.jpg']);
  });

  it('lists files by relative path', async () => {
    await deviceFileStorage.writeFile('photos/a.jpg', 'photo');
    expect(await deviceFileStorage.listFiles('photos')).toEqual(['photos/a.jpg']);
  });

  it('lists nothing in a missing directory', async () => {
    expect(await deviceFileStorage.listFiles('missing')).toEqual([]);
  });

  it('deletes a missing file without an error', async () => {
    await expect(deviceFileStorage.deleteFile('photos/missing.jpg')).resolves.toBeUndefined();
  });

  it('appends chunks to a temporary file in order', async () => {
    const writer = deviceFileStorage.createTemporaryFile('export.zip');
    writer.append(Uint8Array.of(1, 2));
    writer.append(Uint8Array.of(3));
    expect([...contentsByUri.get(await writer.close())!]).toEqual([1, 2, 3]);
  });

  it('clears temporary files and keeps stored ones', async () => {
    await deviceFileStorage.writeFile('photos/a.jpg', 'photo');
    deviceFileStorage.createTemporaryFile('export.zip');
    await deviceFileStorage.clearTemporaryFiles();
    expect([...contentsByUri.keys()]).toEqual(['file:///documents/photos/a.jpg']);
  });

  it('keeps the fonts that expo-asset copied to the cache', async () => {
    new File('file:///cache/ExponentAsset-1.ttf').write('font');
    await deviceFileStorage.clearTemporaryFiles();
    expect(contentsByUri.size).toBe(1);
  });
});
