import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore, createSlice } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { persistSlice, privateDataCleared } from '@/store/persistence';

const STORAGE_KEY = 'persist:notes';

const notesSlice = createSlice({
  name: 'notes',
  initialState: { items: [] as string[] },
  reducers: { noteAdded: (state, action) => void state.items.push(action.payload) },
});
const { noteAdded } = notesSlice.actions;

const flushWrites = () => jest.advanceTimersByTimeAsync(100);

async function openStore(options = {}) {
  const store = configureStore({
    reducer: persistSlice(notesSlice, { keys: ['items'], ...options }),
    middleware: () => [],
  });
  persistStore(store);
  await flushWrites();
  return store;
}

async function storeNote(note: string) {
  (await openStore()).dispatch(noteAdded(note));
  await flushWrites();
}

test('stored state is restored at the next start', async () => {
  await storeNote('ticket');

  const store = await openStore();

  expect(store.getState().items).toEqual(['ticket']);
});

test('a value that failed to read is still there at the next start', async () => {
  await storeNote('ticket');
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Disk is busy.'));
  await openStore();

  const store = await openStore();

  expect(store.getState().items).toEqual(['ticket']);
});

test('a value that failed to migrate is not overwritten', async () => {
  await storeNote('ticket');
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const throwError = () => {
    throw new Error('Unexpected shape.');
  };

  await openStore({ migrations: { 2: throwError } });

  expect(await AsyncStorage.getItem(STORAGE_KEY)).toContain('ticket');
});

test('a migration converts the previous version', async () => {
  await storeNote('ticket');
  const capitalizeItems = (state) => ({
    ...state,
    items: state.items.map((item) => item.toUpperCase()),
  });

  const store = await openStore({ migrations: { 2: capitalizeItems } });

  expect(store.getState().items).toEqual(['TICKET']);
});

test('a corrupt value is replaced once there is content', async () => {
  await AsyncStorage.setItem(STORAGE_KEY, '{"items": [tru');

  await storeNote('ticket');

  expect((await openStore()).getState().items).toEqual(['ticket']);
});

test('clearing private data removes a private value that failed to read', async () => {
  await storeNote('ticket');
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Disk is busy.'));
  const store = await openStore({ isPrivate: true });

  store.dispatch(privateDataCleared());
  await flushWrites();

  expect((await openStore()).getState().items).toEqual([]);
});

test('clearing private data keeps a public slice', async () => {
  await storeNote('plan');
  const store = await openStore();

  store.dispatch(privateDataCleared());

  expect(store.getState().items).toEqual(['plan']);
});
