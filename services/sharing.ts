import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface SharedImage {
  pngBase64: string;
  fileName: string;
  /** The heading of Android's share sheet. */
  title: string;
}

export interface SharingService {
  /** Opens the system's share sheet. Rejects if it cannot open. */
  shareImage(image: SharedImage): Promise<void>;
}

export const sharing: SharingService = {
  async shareImage({ pngBase64, fileName, title }) {
    // The file stays in the cache: on Android the receiving app reads it after the sheet closes.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(pngBase64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: title });
  },
};
