import { COLORS } from '../../constants/theme';
import Icon from './Icon';
import Row from './Row';
import ScalePressable from './ScalePressable';

/** A row that opens a screen or sheet. */
export default function LinkRow({ onPress, children, ...rowProps }) {
  return (
    <ScalePressable onPress={onPress}>
      <Row {...rowProps}>
        {children}
        <Icon name="chevron-right" color={COLORS.secondaryText} />
      </Row>
    </ScalePressable>
  );
}
