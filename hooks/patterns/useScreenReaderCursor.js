import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isCellLit, moveCell } from '../../libs/patterns/grid';

/** Returns the View props with which a screen reader steps through `grid` and toggles a cell. */
export default function useScreenReaderCursor(grid, onToggleCell) {
  const { t } = useTranslation();
  const [lastCell, setLastCell] = useState({ column: 0, row: 0 });
  // The grid may have shrunk since the last move.
  const cell = moveCell(grid, lastCell, 0);
  const offsets = { increment: 1, decrement: -1, nextRow: grid.width, previousRow: -grid.width };

  function handleAction({ nativeEvent: { actionName } }) {
    if (actionName === 'activate') onToggleCell(cell);
    else setLastCell(moveCell(grid, cell, offsets[actionName]));
  }

  return {
    // Not role="slider", which does not set the adjustable trait on iOS.
    accessibilityRole: 'adjustable',
    accessibilityHint: t('patterns.cursor.hint'),
    'aria-valuetext': t(isCellLit(grid, cell) ? 'patterns.cursor.lit' : 'patterns.cursor.unlit', {
      row: cell.row + 1,
      column: cell.column + 1
    }),
    accessibilityActions: ['activate', ...Object.keys(offsets)].map((name) => ({
      name,
      label: t(`patterns.cursor.actions.${name}`)
    })),
    onAccessibilityAction: handleAction,
    onAccessibilityTap: () => onToggleCell(cell)
  };
}
