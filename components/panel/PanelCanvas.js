import { Canvas, Picture } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { createPanelMaterial } from '../../hooks/panel/panelShader';
import usePanelPicture from '../../hooks/panel/usePanelPicture';
import usePlayback from '../../hooks/panel/usePlayback';
import { layoutPanel, serializePanelSpec } from '../../libs/marquee/panelSpec';

/** The canvas of an LedPanel whose `box` is measured. `sign` has every style field. */
export default function PanelCanvas({ sign, patterns, box, isPlaying }) {
  // Keyed by content, so that a new `sign` object with the same text does not restart it.
  const specJson = serializePanelSpec({ sign, patterns, box });
  const layout = useMemo(() => layoutPanel(JSON.parse(specJson)), [specJson]);

  const { dotStyle, colorMode, color, gradient, bgColor, speed } = sign;
  const { columnCount, rowCount } = layout;
  const { width, height } = box;
  const material = useMemo(
    () =>
      createPanelMaterial(
        { dotStyle, colorMode, color, gradient, bgColor },
        { columnCount, rowCount, width, height, pixelRatio: PixelRatio.get() }
      ),
    [dotStyle, colorMode, color, gradient, bgColor, columnCount, rowCount, width, height]
  );

  const playback = usePlayback(layout, { speed, isPlaying });
  const picture = usePanelPicture(layout, material, playback);

  return (
    <Canvas colorSpace="srgb" style={styles.canvas}>
      <Picture picture={picture} />
    </Canvas>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' }
});
