import useServices from '../../hooks/useServices';
import ScalePressable from './ScalePressable';

/** One option of a single-choice group, with the selection haptic. */
export default function RadioPressable({ label, isSelected, onSelect, ...pressableProps }) {
  const { haptics } = useServices();

  function handlePress() {
    haptics.playSelection();
    onSelect();
  }

  return (
    <ScalePressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      {...pressableProps}
    />
  );
}
