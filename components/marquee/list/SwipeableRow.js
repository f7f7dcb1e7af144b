import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import SwipeAction from './SwipeAction';

const ACTION_WIDTH = 92;
const ACTIVATION_DISTANCE = 12;
const SNAP_DURATION_MS = 180;
/** A released row snaps from the offset that its velocity would reach after this many seconds. */
const VELOCITY_PROJECTION_S = 0.1;

function snapToOffset(offset, targetOffset, setIsRevealed) {
  'worklet';
  offset.set(
    withTiming(targetOffset, { duration: SNAP_DURATION_MS }, (isFinished) => {
      if (isFinished) scheduleOnRN(setIsRevealed, targetOffset !== 0);
    })
  );
}

/**
 * Reveals `items`, shaped like a MenuSheet's, when `renderContent(isRevealed)` is swiped to the
 * left. A closed row renders no actions, so it is cheap to mount and screen readers skip them.
 */
export default function SwipeableRow({ items, renderContent }) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const actionsWidth = items.length * ACTION_WIDTH;

  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => scheduleOnRN(setIsRevealed, true))
        .onChange(({ changeX }) => offset.set(clamp(offset.get() + changeX, -actionsWidth, 0)))
        .onEnd(({ velocityX }) => {
          const isOpen = offset.get() + velocityX * VELOCITY_PROJECTION_S < -actionsWidth / 2;
          snapToOffset(offset, isOpen ? -actionsWidth : 0, setIsRevealed);
        }),
    [actionsWidth, offset]
  );

  function closeRow() {
    snapToOffset(offset, 0, setIsRevealed);
  }

  function chooseItem(item) {
    closeRow();
    item.onPress();
  }

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false} style={styles.row}>
        {isRevealed && (
          <View style={[styles.actions, { width: actionsWidth }]}>
            {items.map((item) => (
              <SwipeAction key={item.label} {...item} onPress={() => chooseItem(item)} />
            ))}
          </View>
        )}
        <Animated.View style={offsetStyle}>
          {renderContent(isRevealed)}
          {isRevealed && (
            <Pressable
              role="button"
              aria-label={t('marquee.list.hideActions')}
              onPress={closeRow}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden' },
  actions: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' }
});
