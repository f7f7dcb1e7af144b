import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { COLORS, RADII } from '../../constants/theme';
import useScreenReaderCursor from '../../hooks/patterns/useScreenReaderCursor';
import useMeasuredSize from '../../hooks/useMeasuredSize';
import { countLitCells } from '../../libs/patterns/grid';
import DotGridCanvas from './DotGridCanvas';

/** In points. A tap that drifts less than this toggles one dot, even across a cell border. */
const MIN_DRAG_DISTANCE = 8;

/** One finger draws. A second finger cancels the stroke and moves the grid. */
function createDrawingGesture({ beginStroke, extendStroke, endStroke, cancelStroke, panGrid }) {
  function handleChange(event) {
    if (event.numberOfPointers > 1) {
      cancelStroke();
      panGrid(event);
    } else {
      extendStroke(event);
    }
  }

  return Gesture.Pan()
    .withTestId('drawing')
    .runOnJS(true)
    .averageTouches(true)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(beginStroke)
    .onChange(handleChange)
    .onFinalize(endStroke);
}

export default function DotGrid({ editor, style }) {
  const { t } = useTranslation();
  const grid = useStore(editor, (state) => state.grid);
  const hasViewport = useStore(editor, (state) => state.box !== null);
  const [box, handleLayout] = useMeasuredSize();
  const gesture = useMemo(() => createDrawingGesture(editor.getState()), [editor]);
  const cursorProps = useScreenReaderCursor(grid, editor.getState().toggleCell);

  // A new box, as after a rotation, moves the cells under the finger, so it ends the stroke.
  useEffect(() => {
    const { endStroke, setBox } = editor.getState();
    endStroke();
    setBox(box);
  }, [box, editor]);

  const label = t('patterns.editor.grid', {
    width: grid.width,
    height: grid.height,
    count: countLitCells(grid)
  });

  return (
    <View onLayout={handleLayout} style={[styles.box, style]}>
      {box && hasViewport && (
        <GestureDetector gesture={gesture}>
          <View accessible aria-label={label} style={StyleSheet.absoluteFill} {...cursorProps}>
            <DotGridCanvas editor={editor} />
          </View>
        </GestureDetector>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { overflow: 'hidden', borderRadius: RADII.tile, backgroundColor: COLORS.surface }
});
