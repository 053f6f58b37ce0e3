import AsyncStorage from '@react-native-async-storage/async-storage';

import { chunkedStorage, MAX_CHUNK_LENGTH } from '@/store/chunked-storage';

const KEY = 'persist:catalogue';
const ANDROID_MAX_VALUE_BYTES = 2_000_000;

const createJson = (text: string) => JSON.stringify({ text });

async function listStoredBuffers() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => Buffer.from(value!));
}

test('a value of several chunks is read back whole', async () => {
  const value = createJson('abc'.repeat(MAX_CHUNK_LENGTH));

  await chunkedStorage.setItem(KEY, value);

  expect(await chunkedStorage.getItem(KEY)).toBe(value);
});

test('no stored value is larger than Android can read', async () => {
  await chunkedStorage.setItem(KEY, createJson('€'.repeat(ANDROID_MAX_VALUE_BYTES)));

  const byteCounts = (await listStoredBuffers()).map((buffer) => buffer.length);

  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
});

test('a surrogate pair at the end of a chunk survives UTF-8', async () => {
  await chunkedStorage.setItem(KEY, createJson('🎢'.repeat(MAX_CHUNK_LENGTH)));

  const decodedText = (await listStoredBuffers()).join('');

  expect(decodedText.includes('\ufffd')).toBe(false);
});

test('a shorter value replaces a longer one', async () => {
  await chunkedStorage.setItem(KEY, createJson('a'.repeat(3 * MAX_CHUNK_LENGTH)));
  const shorterValue = createJson('b'.repeat(MAX_CHUNK_LENGTH));

  await chunkedStorage.setItem(KEY, shorterValue);

  expect(await chunkedStorage.getItem(KEY)).toBe(shorterValue);
});

test('a long value stored under one key, as version 1.0.0 does, is read whole', async () => {
  const value = createJson('a'.repeat(2 * MAX_CHUNK_LENGTH));
  await AsyncStorage.setItem(KEY, value);

  expect(await chunkedStorage.getItem(KEY)).toBe(value);
});
