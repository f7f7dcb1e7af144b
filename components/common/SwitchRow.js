import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { COLORS, RADII } from '../../constants/theme';
import useServices from '../../hooks/useServices';
import Row from './Row';
import ScalePressable from './ScalePressable';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TOGGLE_TRANSITION = {
  transitionProperty: ['backgroundColor', 'transform'],
  transitionDuration: 150
};

/** A switch whose touch target is the whole row. */
export default function SwitchRow({ label, description, icon, value, disabled, onChange }) {
  const { haptics } = useServices();
  const trackStyle = { backgroundColor: value ? COLORS.accent : COLORS.selected };
  const thumbStyle = { transform: [{ translateX: value ? THUMB_TRAVEL : 0 }] };

  function toggleValue() {
    haptics.playSelection();
    onChange(!value);
  }

  return (
    <ScalePressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      onPress={toggleValue}
    >
      <Row icon={icon} label={label} description={description}>
        <Animated.View style={[styles.track, trackStyle, TOGGLE_TRANSITION]}>
          <Animated.View style={[styles.thumb, thumbStyle, TOGGLE_TRANSITION]} />
        </Animated.View>
      </Row>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  track: { padding: 2, borderRadius: RADII.round },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginRight: THUMB_TRAVEL,
    borderRadius: RADII.round,
    backgroundColor: COLORS.white
  }
});
