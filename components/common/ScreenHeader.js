import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import AppText from './AppText';
import IconButton from './IconButton';

/**
 * A stack screen's header; `children` are its actions. `title` is a string or an element.
 * `isModal` shows a close button instead of the back arrow.
 */
export default function ScreenHeader({ title, isModal = false, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-left'}
        label={isModal ? t('common.close') : t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <AppText role="heading" variant="header" numberOfLines={1}>
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.rowHeight,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm
  },
  title: { flex: 1 }
});
