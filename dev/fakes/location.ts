import type { Coordinates } from '@/domain/map/geometry';
import { isLocationGranted, type LocationAccess, type UserPosition } from '@/domain/map/location';
import type { LocationService } from '@/services/location';

import { MAIN_STREET } from '../sample-positions';

export interface FakeLocationState {
  access: LocationAccess;
  /** The access after the prompt, which is shown when `access` is `requestable`. */
  promptResult: LocationAccess;
  /** Null while the phone has no GPS fix. */
  position: Coordinates | null;
  settingsOpenCount: number;
}

declare global {
  interface Window {
    /** Changes the fake phone's location state, which survives a reload. */
    setPreviewLocation(changes: Partial<FakeLocationState>): void;
  }
}

const STORAGE_KEY = 'preview:location';
const ACCURACY_METRES = 6;
const DEFAULT_STATE: FakeLocationState = {
  access: 'requestable',
  promptResult: 'precise',
  position: MAIN_STREET,
  settingsOpenCount: 0,
};

const listeners = new Set<() => void>();

function readState(): FakeLocationState {
  return { ...DEFAULT_STATE, ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') };
}

function updateState(changes: Partial<FakeLocationState>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...readState(), ...changes }));
  listeners.forEach((listener) => listener());
}

function subscribeToState(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function readPosition(): UserPosition | null {
  const { position } = readState();
  return position && { ...position, accuracyMetres: ACCURACY_METRES };
}

window.setPreviewLocation = updateState;

export const fakeLocation: LocationService = {
  getAccess: async () => readState().access,
  async requestAccess() {
    const { access, promptResult, settingsOpenCount } = readState();
    if (access === 'requestable') updateState({ access: promptResult });
    else if (access !== 'precise') updateState({ settingsOpenCount: settingsOpenCount + 1 });
    return readState().access;
  },
  subscribeToAccessChanges: subscribeToState,
  async getCurrentPosition() {
    const { access } = readState();
    if (!isLocationGranted(access)) throw new Error(`Location access is ${access}`);
    const position = readPosition();
    if (!position) throw new Error('The position is null: there is no GPS fix.');
    return position;
  },
  async watchPosition(listener) {
    function reportPosition(): void {
      const position = readPosition();
      if (position) listener(position);
    }

    reportPosition();
    return subscribeToState(() => readState().access === 'precise' && reportPosition());
  },
};
