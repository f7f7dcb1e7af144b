import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { PixelRatio } from 'react-native';
import { createPanelMaterial, drawPanel } from './panelShader';

/** In pixels. A larger picture is rendered at this size and scaled up by its view. */
const SURFACE_SIZE = 1024;
/** JPEG encodes several times faster than PNG, and the pictures are opaque. */
const JPEG_QUALITY = 95;

let sharedSurface = null;

/** Renders `frame` on the GPU for a box of `width` × `height` points. Returns a data URI. */
export function renderStillImage(appearance, { frame, columnCount, rowCount, width, height }) {
  const scale = Math.min(PixelRatio.get(), SURFACE_SIZE / Math.max(width, height));
  const material = createPanelMaterial(appearance, {
    columnCount,
    rowCount,
    width: Math.round(width * scale),
    height: Math.round(height * scale),
    pixelRatio: 1
  });

  sharedSurface ??= Skia.Surface.MakeOffscreen(SURFACE_SIZE, SURFACE_SIZE);
  drawPanel(sharedSurface.getCanvas(), material, frame);
  sharedSurface.flush();
  const snapshot = sharedSurface.makeImageSnapshot(material.bounds);
  const base64 = snapshot.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY);
  snapshot.dispose();
  material.colorShader.dispose();
  return `data:image/jpeg;base64,${base64}`;
}
