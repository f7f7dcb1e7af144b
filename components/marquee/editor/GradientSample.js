import { useId } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { GRADIENT_STOPS } from '../../../constants/gradients';

const WIDTH = 40;
const HEIGHT = 22;

export default function GradientSample({ gradient }) {
  const gradientId = useId();
  const stops = GRADIENT_STOPS[gradient];
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId}>
          {stops.map((color, index) => (
            <Stop key={color} offset={index / (stops.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={WIDTH} height={HEIGHT} rx={HEIGHT / 2} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
