import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../../../constants/theme';
import { describeEditDate } from '../../../libs/signs/editDate';
import { usePatternStore } from '../../../stores/patternStore';
import AppText from '../../common/AppText';
import IconButton from '../../common/IconButton';
import ScalePressable from '../../common/ScalePressable';
import SignImage from '../../panel/SignImage';

const IMAGE_HEIGHT = 80;
/** Holds the name and the date at MAX_FONT_SCALE. */
const FOOTER_HEIGHT = 64;
export const CARD_HEIGHT = IMAGE_HEIGHT + FOOTER_HEIGHT;

export default function SignCard({ sign, nowMs, isSelected, onEdit, onPlay, onOpenMenu }) {
  const { t } = useTranslation();
  const patterns = usePatternStore((state) => state.patterns);
  const { name } = sign;
  const { period, date } = describeEditDate(sign.updatedAt, nowMs);
  const editDateText = t(`marquee.list.edited.${period}`, { date });

  return (
    <View>
      <ScalePressable
        aria-label={t('marquee.list.cardLabel', { name, editDateText })}
        accessibilityHint={t('marquee.list.cardHint')}
        accessibilityState={{ selected: isSelected }}
        onPress={onEdit}
        style={styles.card}
      >
        <SignImage sign={sign} patterns={patterns} style={styles.image} />
        <View style={styles.footer}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="caption" color={COLORS.secondaryText} numberOfLines={1}>
            {editDateText}
          </AppText>
        </View>
        {isSelected && <View style={styles.selectionOutline} />}
      </ScalePressable>
      <View style={styles.buttons}>
        <IconButton
          icon="play"
          label={t('marquee.list.playSign', { name })}
          isFilled
          onPress={onPlay}
        />
        <IconButton
          icon="dots-horizontal"
          label={t('marquee.list.openMenu', { name })}
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: RADII.card, backgroundColor: COLORS.surface },
  image: { height: IMAGE_HEIGHT },
  footer: {
    justifyContent: 'center',
    height: FOOTER_HEIGHT,
    paddingLeft: SPACING.lg,
    paddingRight: 2 * SIZES.touchTarget + SPACING.md
  },
  selectionOutline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: COLORS.accent,
    borderRadius: RADII.card
  },
  buttons: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: (FOOTER_HEIGHT - SIZES.touchTarget) / 2,
    flexDirection: 'row'
  }
});
