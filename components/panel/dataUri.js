import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { PixelRatio } from 'react-native';

/** In pixels. A larger picture is rendered at this size and scaled up by its view. */
const SURFACE_SIZE = 1024;
/** JPEG encodes several times faster than PNG, and the pictures are opaque. */
const JPEG_QUALITY = 95;

let sharedSurface = null;

/**
 * Calls `drawPicture(canvas, { width, height })`, in pixels, on a GPU surface for a view of `size`
 * in points. Returns the picture as a data URI.
 */
export function renderDataUri(size, drawPicture) {
  const scale = Math.min(PixelRatio.get(), SURFACE_SIZE / Math.max(size.width, size.height));
  const width = Math.max(1, Math.round(size.width * scale));
  const height = Math.max(1, Math.round(size.height * scale));

  sharedSurface ??= Skia.Surface.MakeOffscreen(SURFACE_SIZE, SURFACE_SIZE);
  drawPicture(sharedSurface.getCanvas(), { width, height });
  sharedSurface.flush();
  const snapshot = sharedSurface.makeImageSnapshot({ x: 0, y: 0, width, height });
  const base64 = snapshot.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY);
  snapshot.dispose();
  return `data:image/jpeg;base64,${base64}`;
}
