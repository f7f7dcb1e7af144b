import { useTimerStore } from '../../stores/timerStore';

/** Returns `[color, setColor]` for the digits of the selected segment. */
export default function useDigitColor() {
  const { segment, digitColors } = useTimerStore((state) => state.preferences);
  const setDigitColor = useTimerStore((state) => state.setDigitColor);
  return [digitColors[segment], (color) => setDigitColor(segment, color)];
}
