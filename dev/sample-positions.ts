// Positions on the sample resort's walkways.
import type { Coordinates } from '@/domain/map/geometry';

export const MAIN_STREET: Coordinates = { lat: 41.1013, lng: 1.1 };
export const SIERRA_ROJA: Coordinates = { lat: 41.10445, lng: 1.09728 };
export const CABO_NORTE: Coordinates = { lat: 41.10605, lng: 1.1 };
export const SELVA_JADE: Coordinates = { lat: 41.10454, lng: 1.10269 };
