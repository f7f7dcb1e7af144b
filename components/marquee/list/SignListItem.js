import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import SignCard, { CARD_HEIGHT } from './SignCard';
import SwipeableRow from './SwipeableRow';

export const ITEM_GAP = SPACING.md;
export const ITEM_HEIGHT = CARD_HEIGHT + ITEM_GAP;

/** `actions` is the result of useSignListActions. */
function SignListItem({ sign, columnCount, actions, onOpenMenu, onReveal, ...cardProps }) {
  // The release that ends a swipe must not also count as a press on the card.
  const renderCard = (isRevealed) => (
    <SignCard
      sign={sign}
      onEdit={isRevealed ? undefined : () => actions.editSign(sign)}
      onPlay={() => actions.playSign(sign)}
      onOpenMenu={() => onOpenMenu(sign)}
      {...cardProps}
    />
  );

  return (
    <View style={[styles.item, { width: `${100 / columnCount}%` }]}>
      <SwipeableRow
        items={actions.createMenuItems(sign)}
        renderContent={renderCard}
        onReveal={onReveal}
      />
    </View>
  );
}

export default memo(SignListItem);

const styles = StyleSheet.create({
  item: { height: ITEM_HEIGHT, paddingHorizontal: ITEM_GAP / 2 }
});
