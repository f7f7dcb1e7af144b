import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, SIZES, SPACING } from '../../../constants/theme';
import { useSignDraftStore } from '../../../stores/signDraftStore';
import { useSignStore } from '../../../stores/signStore';
import AppText from '../../common/AppText';
import Icon from '../../common/Icon';
import ScalePressable from '../../common/ScalePressable';
import RenameSignSheet from '../RenameSignSheet';

export default function SignTitle() {
  const { t } = useTranslation();
  const signId = useSignDraftStore((state) => state.signId);
  const sign = useSignStore((state) => state.signs.find(({ id }) => id === signId));
  const [isRenaming, setIsRenaming] = useState(false);

  if (!sign) {
    return (
      <AppText role="heading" variant="header">
        {t('marquee.newSign')}
      </AppText>
    );
  }
  return (
    <>
      <ScalePressable
        aria-label={t('marquee.editor.rename', { name: sign.name })}
        onPress={() => setIsRenaming(true)}
        style={styles.button}
      >
        <AppText variant="header" numberOfLines={1} style={styles.name}>
          {sign.name}
        </AppText>
        <Icon name="pencil-outline" size={16} color={COLORS.secondaryText} />
      </ScalePressable>
      <RenameSignSheet sign={sign} isVisible={isRenaming} onClose={() => setIsRenaming(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget
  },
  name: { flexShrink: 1 }
});
