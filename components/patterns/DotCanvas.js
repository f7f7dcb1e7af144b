import { Canvas, createPicture, Group, Picture } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { PATTERN_APPEARANCE } from '../../constants/patterns';
import { createPanelMaterial, drawPanel } from '../../hooks/panel/panelShader';
import { convertToFrame } from '../../libs/patterns/grid';

/**
 * Draws `grid` as LEDs in one draw call, with its top-left corner at (`left`, `top`) of the parent.
 * `children` are Skia elements in the grid's own coordinates.
 */
export default function DotCanvas({
  grid: { width, height, cells },
  cellSize,
  left,
  top,
  children
}) {
  const material = useMemo(
    () =>
      createPanelMaterial(PATTERN_APPEARANCE, {
        columnCount: width,
        rowCount: height,
        width: width * cellSize,
        height: height * cellSize,
        pixelRatio: PixelRatio.get()
      }),
    [cellSize, height, width]
  );
  const picture = useMemo(
    () =>
      createPicture(
        (canvas) => drawPanel(canvas, material, convertToFrame(cells)),
        material.bounds
      ),
    [cells, material]
  );

  return (
    <Canvas colorSpace="srgb" style={styles.canvas}>
      <Group transform={[{ translateX: left }, { translateY: top }]}>
        <Picture picture={picture} />
        {children}
      </Group>
    </Canvas>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' }
});
