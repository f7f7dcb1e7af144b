import { memo } from 'react';
import { StyleSheet } from 'react-native';
import LedPanel from '../panel/LedPanel';
import Checkerboard from './Checkerboard';
import Watermark from './Watermark';

/** Plays the sign as `options` will export it. */
function LivePreview({ options, geometry, isPaused }) {
  return (
    <>
      <LedPanel
        sign={options.sign}
        patterns={options.patterns}
        columnCount={geometry.columnCount}
        rowCount={geometry.rowCount}
        isPaused={isPaused}
        style={styles.panel}
      />
      {options.transparent && <Checkerboard />}
      {options.watermark && <Watermark width={geometry.width} height={geometry.height} />}
    </>
  );
}

// Every render redraws the canvas, which progress updates must not do.
export default memo(LivePreview);

const styles = StyleSheet.create({
  panel: { flex: 1 }
});
