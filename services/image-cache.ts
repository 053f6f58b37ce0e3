import { Image } from 'expo-image';

export interface ImageCache {
  /** Stores the images at `urls` on disk. Resolves to false if any of them failed. */
  prefetchImages(urls: string[]): Promise<boolean>;
}

export const imageCache: ImageCache = {
  prefetchImages: (urls) => Image.prefetch(urls, 'disk'),
};
