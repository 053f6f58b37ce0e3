import type { SharingService } from '@/services/sharing';

/** Downloads the picture. */
export const fakeSharing: SharingService = {
  async shareImage({ pngBase64, fileName }) {
    const link = document.createElement('a');
    link.href = `data:image/png;base64,${pngBase64}`;
    link.download = fileName;
    link.click();
  },
};
