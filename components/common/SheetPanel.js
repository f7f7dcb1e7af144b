import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import useWindowLayout from '../../hooks/useWindowLayout';
import AppText from './AppText';
import IconButton from './IconButton';

const SLIDE_IN_ANIMATION = {
  animationName: {
    from: { transform: [{ translateY: 48 }] },
    to: { transform: [{ translateY: 0 }] }
  },
  animationDuration: 200,
  animationTimingFunction: 'ease-out'
};

/** The visible part of a Sheet: its title, scrolling `children` and fixed `footer`. */
export default function SheetPanel({ title, footer, onClose, children }) {
  const { t } = useTranslation();
  const { isTablet } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  // A Modal would stay above the screen that a link opens.
  useEffect(() => {
    if (!isFocused) onClose();
  }, [isFocused, onClose]);

  return (
    <View
      style={[
        styles.container,
        isTablet && styles.centered,
        { marginTop: insets.top + SPACING.sm }
      ]}
    >
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          isTablet ? styles.dialog : { paddingBottom: insets.bottom },
          SLIDE_IN_ANIMATION
        ]}
      >
        <View style={styles.header}>
          <AppText role="heading" variant="header" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none'
  },
  centered: { justifyContent: 'center', paddingBottom: SPACING.xl },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.sheetMaxWidth,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.background,
    boxShadow: `0 0 0 1px ${COLORS.border}`
  },
  dialog: { borderRadius: RADII.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingLeft: SPACING.lg
  },
  title: { flex: 1 },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footer: { padding: SPACING.lg, paddingTop: SPACING.sm }
});
