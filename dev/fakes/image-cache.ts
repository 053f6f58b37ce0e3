import type { ImageCache } from '@/services/image-cache';

/** The browser has no disk cache that a page can fill. */
export const fakeImageCache: ImageCache = { prefetchImages: async () => true };
