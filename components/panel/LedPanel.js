import { DEFAULT_SIGN_STYLE } from '../../constants/sign';
import useMeasuredSize from '../../hooks/useMeasuredSize';
import useIsScreenActive from '../../hooks/useIsScreenActive';
import PanelCanvas from './PanelCanvas';
import PanelContainer from './PanelContainer';

/**
 * Plays `sign` on a dot grid that fills the box given by `style`. `sign` needs only `lines`. The
 * grid follows the sign's text size, unless `rowCount` and `columnCount` fix it.
 */
export default function LedPanel({
  sign,
  patterns,
  isPaused = false,
  rowCount,
  columnCount,
  style
}) {
  const [size, handleLayout] = useMeasuredSize();
  const isScreenActive = useIsScreenActive();
  const styledSign = { ...DEFAULT_SIGN_STYLE, ...sign };

  return (
    <PanelContainer sign={styledSign} onLayout={handleLayout} style={style}>
      {size && (
        <PanelCanvas
          sign={styledSign}
          patterns={patterns}
          box={{ ...size, rowCount, columnCount }}
          isPlaying={isScreenActive && !isPaused}
        />
      )}
    </PanelContainer>
  );
}
