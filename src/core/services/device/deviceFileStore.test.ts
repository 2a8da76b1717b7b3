import { Directory, File, Paths } from 'expo-file-system';
import { randomUUID } from 'expo-crypto';

import { createDeviceFileStore } from './deviceFileStore';

function createStore() {
  const root = new Directory(Paths.document, randomUUID());
  root.create();
  return { root, store: createDeviceFileStore(root) };
}

test('a second write replaces the first', async () => {
  const { store } = createStore();
  await store.writeFile('a/b.json', 'first');
  await store.writeFile('a/b.json', 'second');

  expect(await store.readText('a/b.json')).toBe('second');
  expect(store.listNames('a')).toEqual(['b.json']);
});

test('a write that was interrupted after deleting the old file is completed on read', async () => {
  const { root, store } = createStore();
  new File(root, 'state.json.replacement').write('saved');

  expect(await store.readText('state.json')).toBe('saved');
});

test('a failed download leaves no file', async () => {
  const { store } = createStore();
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => {
    file.write('partial');
    throw new Error('Connection lost.');
  });

  await expect(store.downloadFile('http://server.test/page', 'page.json', {})).rejects.toThrow();
  expect(store.hasFile('page.json')).toBe(false);
});

test('deleting a directory deletes its files', async () => {
  const { store } = createStore();
  await store.openDirectory('account').writeFile('pages/1.json', '{}');
  await store.deletePath('account');

  expect(await store.readText('account/pages/1.json')).toBeNull();
});
