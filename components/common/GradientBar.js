import { useId } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

/** A decorative bar with evenly spaced `colors` from left to right. */
export default function GradientBar({ colors, width, height, cornerRadius }) {
  const gradientId = useId();

  return (
    <Svg aria-hidden width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId}>
          {colors.map((color, index) => (
            <Stop key={color} offset={index / (colors.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} rx={cornerRadius} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
