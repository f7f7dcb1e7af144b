import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countLitCells, resizeGrid } from '../../libs/patterns/grid';
import Button from '../common/Button';
import Notice from '../common/Notice';
import DimensionSlider from './DimensionSlider';

/** Chooses a new size for `grid`, and passes the resized grid to `onSubmit`. */
export default function GridSizeForm({ grid, onSubmit }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(grid.width);
  const [height, setHeight] = useState(grid.height);
  const resizedGrid = resizeGrid(grid, { width, height });
  const croppedCount = countLitCells(grid) - countLitCells(resizedGrid);

  // The notice comes first, so that the sliders of a bottom sheet stay still when it appears.
  return (
    <>
      {croppedCount > 0 && (
        <Notice tone="warning" message={t('patterns.size.cropped', { count: croppedCount })} />
      )}
      <DimensionSlider dimension="width" value={width} onChange={setWidth} />
      <DimensionSlider dimension="height" value={height} onChange={setHeight} />
      <Button label={t('patterns.size.submit')} onPress={() => onSubmit(resizedGrid)} />
    </>
  );
}
