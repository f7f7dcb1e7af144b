import { DEFAULT_SIGN_STYLE } from '../../constants/sign';
import useStillImage from '../../hooks/panel/useStillImage';
import useMeasuredSize from '../../hooks/useMeasuredSize';
import { computeFrame } from '../../libs/marquee/frame';
import { serializePanelSpec } from '../../libs/marquee/panelSpec';
import { layoutThumbnail } from '../../libs/marquee/thumbnail';
import PanelContainer from './PanelContainer';
import { renderPanelImage } from './panelImage';
import StillImage from './StillImage';

/** A cached still picture of `sign` that fills the box given by `style`. */
export default function SignImage({ sign, patterns, style }) {
  const [size, handleLayout] = useMeasuredSize();
  const styledSign = { ...DEFAULT_SIGN_STYLE, ...sign };
  const { dotStyle, colorMode, color, gradient, bgColor } = styledSign;
  const appearance = { dotStyle, colorMode, color, gradient, bgColor };
  const specJson = size && serializePanelSpec({ sign, patterns, box: size });

  const uri = useStillImage(specJson && specJson + JSON.stringify(appearance), () => {
    const layout = layoutThumbnail(JSON.parse(specJson));
    const frame = computeFrame(layout, { scrollOffset: 0, elapsedMs: 0 });
    const { columnCount, rowCount } = layout;
    return renderPanelImage(appearance, { frame, columnCount, rowCount, ...size });
  });

  return (
    <PanelContainer sign={styledSign} onLayout={handleLayout} style={style}>
      <StillImage uri={uri} resizeMode="stretch" />
    </PanelContainer>
  );
}
