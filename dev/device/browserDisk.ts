import type { Disk } from './databaseFile';

const FILES = 'files';
const DATABASE = 'bartizan.sqlite';

const resultOf = <T>(request: IDBRequest<T>) =>
  new Promise<T>((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

/**
 * Keeps the preview's database in IndexedDB, which replaces it whole or not at all. The Cache API
 * drops the old file before it stores the new one, so a page that ends in between loses both.
 */
export async function openDisk(): Promise<Disk> {
  const opening = indexedDB.open('device');
  opening.onupgradeneeded = () => opening.result.createObjectStore(FILES);
  const storage = await resultOf(opening);
  const files = (mode: IDBTransactionMode) =>
    storage.transaction(FILES, mode).objectStore(FILES);

  return {
    bytes: await resultOf<Uint8Array | undefined>(
      files('readonly').get(DATABASE),
    ),
    keep: bytes =>
      new Promise((resolve, reject) => {
        const store = files('readwrite');
        store.transaction.oncomplete = () => resolve();
        store.transaction.onabort = () => reject(store.transaction.error);
        store.put(bytes, DATABASE);
      }),
  };
}
