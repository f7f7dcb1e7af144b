import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../../constants/theme';
import { getSaveStatus } from '../../../libs/signs/signDraft';
import { useSignDraftStore } from '../../../stores/signDraftStore';
import { useStorageStatusStore } from '../../../stores/storageStatusStore';
import AppText from '../../common/AppText';
import Icon from '../../common/Icon';

const STATUS_APPEARANCES = {
  saved: { icon: 'check', color: COLORS.secondaryText },
  saving: { icon: 'progress-check', color: COLORS.secondaryText },
  unsaved: { icon: 'alert-circle-outline', color: COLORS.danger }
};

export default function SaveStatus() {
  const { t } = useTranslation();
  const hasFailedWrite = useStorageStatusStore((state) => state.hasFailedWrite);
  const status = useSignDraftStore((draft) => getSaveStatus(draft, hasFailedWrite));
  if (!status) return null;

  const { icon, color } = STATUS_APPEARANCES[status];
  return (
    <View style={styles.status}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="caption" color={color}>
        {t(`marquee.editor.status.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, padding: SPACING.sm }
});
