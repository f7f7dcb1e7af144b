import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import SwipeAction from './SwipeAction';

const ACTION_WIDTH = 92;

/**
 * Reveals `items`, shaped like a MenuSheet's, when `renderContent(isRevealed)` is swiped to the
 * left. A closed row renders no actions, so it is cheap to mount and screen readers skip them.
 * `onReveal` receives the row's Swipeable methods.
 */
export default function SwipeableRow({ items, renderContent, onReveal }) {
  const swipeableRef = useRef(null);
  const [isRevealed, setIsRevealed] = useState(false);

  // Stable, because Swipeable recreates its gestures whenever a callback changes.
  const hideActions = useCallback(() => setIsRevealed(false), []);
  const revealActions = useCallback(() => {
    setIsRevealed(true);
    onReveal(swipeableRef.current);
  }, [onReveal]);

  function chooseItem(item) {
    swipeableRef.current.close();
    item.onPress();
  }

  const renderActions = () => (
    <View style={[styles.actions, { width: items.length * ACTION_WIDTH }]}>
      {isRevealed &&
        items.map((item) => (
          <SwipeAction key={item.label} {...item} onPress={() => chooseItem(item)} />
        ))}
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={revealActions}
      onSwipeableClose={hideActions}
    >
      {renderContent(isRevealed)}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' }
});
