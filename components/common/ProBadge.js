import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, FONTS } from '../../constants/theme';
import AppText from './AppText';

export default function ProBadge() {
  const { t } = useTranslation();
  return (
    <View style={styles.badge}>
      <AppText variant="sectionLabel" color={COLORS.textOnAccent} style={styles.label}>
        {t('common.pro')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: 6, backgroundColor: COLORS.pro },
  label: { fontFamily: FONTS.bold, fontSize: 11, letterSpacing: 0 }
});
