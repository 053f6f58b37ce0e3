import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from 'redux-persist';

/** Android cannot read a value over 2 MB, and a UTF-16 code unit takes up to three bytes. */
export const MAX_CHUNK_LENGTH = 500_000;

const getChunkKey = (key: string, index: number) => `${key}:${index}`;

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair does not survive the conversion to UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/**
 * AsyncStorage for JSON objects of any length. A long one is stored in chunks, and its own key holds
 * the chunk count. Chunks outlive a shorter value, so this must not store private data.
 */
export const chunkedStorage: Storage = {
  async getItem(key: string): Promise<string | null> {
    const value = await AsyncStorage.getItem(key);
    if (value === null || !/^\d+$/.test(value)) return value;
    const chunkKeys = Array.from({ length: Number(value) }, (_, index) => getChunkKey(key, index));
    const entries = await AsyncStorage.multiGet(chunkKeys);
    return entries.map(([, chunk]) => chunk).join('');
  },

  setItem(key: string, value: string): Promise<void> {
    if (value.length <= MAX_CHUNK_LENGTH) return AsyncStorage.setItem(key, value);
    const entries = splitIntoChunks(value).map((chunk, index): [string, string] => [
      getChunkKey(key, index),
      chunk,
    ]);
    return AsyncStorage.multiSet([...entries, [key, String(entries.length)]]);
  },

  removeItem: (key: string) => AsyncStorage.removeItem(key),
};
