import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESS_TRANSITION = { transitionProperty: 'transform', transitionDuration: 100 };

/** The base of every control: shrinks and dims under the finger, and fades when disabled. */
export default function ScalePressable({ role = 'button', disabled, style, ...pressableProps }) {
  const [isPressed, setIsPressed] = useState(false);
  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        PRESS_TRANSITION,
        isPressed ? styles.pressed : styles.released,
        disabled && styles.disabled
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  released: { transform: [{ scale: 1 }] },
  pressed: { transform: [{ scale: 0.97 }], opacity: 0.8 },
  disabled: { opacity: 0.4 }
});
