import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useExportedFile from '../../hooks/export/useExportedFile';
import useServices from '../../hooks/useServices';
import ActionBar from '../common/ActionBar';
import Button from '../common/Button';
import Notice from '../common/Notice';
import ExportLayout from './ExportLayout';
import ExportSummary from './ExportSummary';
import GifPreview from './GifPreview';
import VideoPreview from './VideoPreview';

const PREVIEWS = { gif: GifPreview, mp4: VideoPreview };

export default function ExportResult({ file, options, onChangeOptions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { links } = useServices();
  const { saveStatus, isSharing, error, saveFile, shareFile } = useExportedFile(
    file.uri,
    options.format
  );
  const FilePreview = PREVIEWS[options.format];
  const format = t(`export.formats.${options.format}`);
  const isSaved = saveStatus === 'saved';

  const preview = (
    <View
      accessible
      role="img"
      aria-label={t('export.preview', { format })}
      style={[styles.preview, { backgroundColor: options.sign.bgColor }]}
    >
      <FilePreview uri={file.uri} isTransparent={options.transparent} />
    </View>
  );
  const settingsAction = { label: t('export.allowPhotos'), onPress: () => links.openSettings() };
  const notice = error && (
    <Notice
      tone="danger"
      message={t(`export.errors.${error}`)}
      action={error === 'photosDenied' && settingsAction}
    />
  );
  const actionBar = (
    <ActionBar weights={[1, 1.6]}>
      <Button
        variant="secondary"
        label={t('export.share')}
        isBusy={isSharing}
        onPress={shareFile}
      />
      {isSaved ? (
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      ) : (
        <Button label={t('export.save')} isBusy={saveStatus === 'saving'} onPress={saveFile} />
      )}
    </ActionBar>
  );

  return (
    <ExportLayout
      hasLargePreview
      aspect={options.aspect}
      preview={preview}
      notice={notice}
      actionBar={actionBar}
    >
      <ExportSummary
        title={isSaved ? t('export.saved') : t('export.ready', { format })}
        options={options}
        byteCount={file.byteCount}
        onChangeOptions={onChangeOptions}
      />
    </ExportLayout>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 }
});
