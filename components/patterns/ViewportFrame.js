import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { COLORS, SPACING } from '../../constants/theme';
import useViewport from '../../hooks/patterns/useViewport';

function createScrollGesture(editor, { cellSize, left, top }) {
  function centerOnPoint({ x, y }) {
    editor.getState().centerViewport({ column: (x - left) / cellSize, row: (y - top) / cellSize });
  }
  return Gesture.Pan()
    .withTestId('viewport')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(centerOnPoint)
    .onUpdate(centerOnPoint);
}

/** Outlines, on a preview with `layout`, the part of a large grid being edited. A touch moves it. */
export default function ViewportFrame({ editor, grid, layout: { cellSize, left, top } }) {
  const viewport = useViewport(editor);
  const gesture = useMemo(
    () => createScrollGesture(editor, { cellSize, left, top }),
    [cellSize, editor, left, top]
  );
  if (!viewport?.isScrollable) return null;

  const frameBounds = {
    left: left + Math.max(0, viewport.column) * cellSize,
    top: top + Math.max(0, viewport.row) * cellSize,
    width: Math.min(grid.width, viewport.columnCount) * cellSize,
    height: Math.min(grid.height, viewport.rowCount) * cellSize
  };

  return (
    <GestureDetector gesture={gesture}>
      <View style={StyleSheet.absoluteFill}>
        <View style={[styles.frame, frameBounds]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: COLORS.text,
    borderRadius: SPACING.xs
  }
});
