import { useEffect, useState } from 'react';

import type { MapRequest } from '@/hooks/use-map-focus';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectPoi } from '@/store/catalogue-slice';
import { parkSelected } from '@/store/filters-slice';

/**
 * The latest request, from `params` or from the setter. It outlives a change of tab, which resets
 * `params`. The current park follows the requested POI, and choosing another park ends the request.
 */
export function useMapRequest(
  params: MapRequest | undefined,
  parkId: string,
): [MapRequest, (request: MapRequest) => void] {
  const dispatch = useAppDispatch();
  const [request, setRequest] = useState(params ?? {});
  const [previous, setPrevious] = useState({ params, parkId });
  const poiId = request.poiId ?? request.routePoiIds?.[0] ?? '';
  const requestedParkId = useAppSelector((state) => selectPoi(state, poiId)?.parkId);

  if (params !== previous.params || parkId !== previous.parkId) {
    setPrevious({ params, parkId });
    if (params && params !== previous.params) setRequest(params);
    else if (parkId !== previous.parkId && parkId !== requestedParkId) setRequest({});
  }

  useEffect(() => {
    if (requestedParkId) dispatch(parkSelected(requestedParkId));
  }, [dispatch, requestedParkId]);

  return [request, setRequest];
}
