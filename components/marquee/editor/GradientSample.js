import { GRADIENT_STOPS } from '../../../constants/gradients';
import GradientBar from '../../common/GradientBar';

const WIDTH = 40;
const HEIGHT = 22;

export default function GradientSample({ gradient }) {
  return (
    <GradientBar
      colors={GRADIENT_STOPS[gradient]}
      width={WIDTH}
      height={HEIGHT}
      cornerRadius={HEIGHT / 2}
    />
  );
}
