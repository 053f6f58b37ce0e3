import { useEffect } from 'react';

import { selectPhotoColors } from '@/store/catalogue-slice';
import { selectIsOffline } from '@/store/connectivity-slice';

import { useServices } from './use-services';
import { useAppSelector } from './use-store';

type PhotoSize = 'small';

function getPhotoUrl(apiUrl: string, path: string, size?: PhotoSize): string {
  return size ? `${apiUrl}${path}?size=${size}` : `${apiUrl}${path}`;
}

/** Resolves a catalogue photo `path` to its URL and its dominant colour. */
export function usePhoto(
  path: string | undefined,
  size?: PhotoSize,
): { uri: string | undefined; color: string | undefined } {
  const { apiUrl } = useServices();
  const color = useAppSelector((state) => (path ? selectPhotoColors(state)[path] : undefined));
  return { uri: path ? getPhotoUrl(apiUrl, path, size) : undefined, color };
}

/** Stores every thumbnail on disk, so that a screen first opened offline has its pictures. */
export function useThumbnailPrefetch(): void {
  const { apiUrl, imageCache } = useServices();
  const photoColors = useAppSelector(selectPhotoColors);
  const isOffline = useAppSelector(selectIsOffline);

  useEffect(() => {
    const urls = Object.keys(photoColors).map((path) => getPhotoUrl(apiUrl, path, 'small'));
    if (!isOffline && urls.length > 0) void imageCache.prefetchImages(urls);
  }, [apiUrl, imageCache, isOffline, photoColors]);
}
