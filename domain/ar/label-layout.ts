import { type Coordinates, getBearingDegrees, getDistanceMetres } from '@/domain/map/geometry';
import type { Poi } from '@/store/api/generated';

import { getAngleDifference } from './orientation';

export interface ArLabel {
  poi: Poi;
  bearing: number;
  distanceMetres: number;
  /** 0 is on the horizon; higher rows are drawn above it. */
  rowIndex: number;
}

const MAX_DISTANCE_METRES = 300;
const MAX_LABEL_COUNT = 30;
const ROW_COUNT = 4;

/**
 * Puts the nearest POIs in rows so that no two labels, each `labelWidthDegrees` wide, overlap.
 * All labels move together as the phone turns, so the rows hold for every heading.
 * `selectedPoi` is always included; another POI is left out when its direction has no free row.
 */
export function layOutLabels(
  pois: Poi[],
  position: Coordinates,
  labelWidthDegrees: number,
  selectedPoi?: Poi,
): ArLabel[] {
  const measurePoi = (poi: Poi) => ({
    poi,
    bearing: getBearingDegrees(position, poi),
    distanceMetres: getDistanceMetres(position, poi),
  });
  const candidates = pois
    .filter((poi) => poi.id !== selectedPoi?.id)
    .map(measurePoi)
    .filter(({ distanceMetres }) => distanceMetres <= MAX_DISTANCE_METRES)
    .sort((a, b) => a.distanceMetres - b.distanceMetres);
  if (selectedPoi) candidates.unshift(measurePoi(selectedPoi));

  const labels: ArLabel[] = [];
  for (const candidate of candidates) {
    const occupiedRows = labels
      .filter(
        ({ bearing }) =>
          Math.abs(getAngleDifference(bearing, candidate.bearing)) < labelWidthDegrees,
      )
      .map((label) => label.rowIndex);
    let rowIndex = 0;
    while (occupiedRows.includes(rowIndex)) rowIndex += 1;
    if (rowIndex < ROW_COUNT) labels.push({ ...candidate, rowIndex });
    if (labels.length === MAX_LABEL_COUNT) break;
  }
  return labels;
}
