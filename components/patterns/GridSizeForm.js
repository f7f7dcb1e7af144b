import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countCroppedCells, resizeGrid } from '../../libs/patterns/grid';
import Button from '../common/Button';
import Notice from '../common/Notice';
import DimensionSlider from './DimensionSlider';

/** Chooses a new size for `grid`, and passes the resized grid to `onSubmit`. */
export default function GridSizeForm({ grid, onSubmit }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(grid.width);
  const [height, setHeight] = useState(grid.height);
  const croppedCount = countCroppedCells(grid, { width, height });
  const submitSize = () => onSubmit(resizeGrid(grid, { width, height }));

  // One notice always shows, so that the controls do not move under the finger.
  return (
    <>
      {croppedCount > 0 ? (
        <Notice tone="warning" message={t('patterns.size.cropped', { count: croppedCount })} />
      ) : (
        <Notice message={t('patterns.size.hint')} />
      )}
      <DimensionSlider dimension="width" value={width} onChange={setWidth} />
      <DimensionSlider dimension="height" value={height} onChange={setHeight} />
      <Button label={t('patterns.size.submit')} onPress={submitSize} />
    </>
  );
}
