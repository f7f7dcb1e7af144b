import { createPanelMaterial, drawPanel } from '../../hooks/panel/panelShader';
import { renderDataUri } from './dataUri';

/** Renders `frame` for a box of `width` × `height` points. Returns a data URI. */
export function renderPanelImage(appearance, { frame, columnCount, rowCount, width, height }) {
  return renderDataUri({ width, height }, (canvas, pixelSize) => {
    const geometry = { columnCount, rowCount, ...pixelSize, pixelRatio: 1 };
    const material = createPanelMaterial(appearance, geometry);
    drawPanel(canvas, material, frame);
    material.colorShader.dispose();
  });
}
