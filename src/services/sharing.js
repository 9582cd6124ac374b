// Share sheet adapter.
import { shareAsync } from 'expo-sharing';

const PNG_TYPE = { mimeType: 'image/png', UTI: 'public.png' };
const JPEG_TYPE = { mimeType: 'image/jpeg', UTI: 'public.jpeg' };

export const sharing = {
  /** Resolves when the sheet closes, whether the image was shared or not. */
  shareImage(uri) {
    return shareAsync(uri, uri.endsWith('.png') ? PNG_TYPE : JPEG_TYPE);
  },
};
