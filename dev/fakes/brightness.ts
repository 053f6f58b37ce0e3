import type { BrightnessService } from '@/services/brightness';

/** Marks the document with `data-full-brightness`, since a browser has no brightness. */
export const fakeBrightness: BrightnessService = {
  holdFullBrightness() {
    document.body.dataset.fullBrightness = 'true';
    return () => delete document.body.dataset.fullBrightness;
  },
};
