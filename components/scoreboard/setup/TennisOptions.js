import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { findPresetId } from '../../../libs/scoring/formats';
import { getSetupFormat } from '../../../libs/scoring/setup';
import { describeFormat } from '../../../libs/scoring/text/formatText';
import { useMatchSetupStore } from '../../../stores/matchSetupStore';
import Button from '../../common/Button';
import LinkRow from '../../common/LinkRow';
import RowGroup from '../../common/RowGroup';
import Sheet from '../../common/Sheet';
import SwitchRow from '../../common/SwitchRow';
import TennisFormatForm from './TennisFormatForm';

export default function TennisOptions() {
  const { t } = useTranslation();
  const { setup, updateSetup, updateFormat } = useMatchSetupStore();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const format = getSetupFormat(setup);
  const closeSheet = () => setIsSheetVisible(false);

  return (
    <View>
      <RowGroup>
        <LinkRow
          label={t(`scoreboard.format.preset.${findPresetId('tennis', format) ?? 'custom'}`)}
          description={describeFormat(t, 'tennis', format)}
          onPress={() => setIsSheetVisible(true)}
        />
        <SwitchRow
          label={t('scoreboard.setup.speech')}
          value={setup.isSpeechOn}
          onChange={(isSpeechOn) => updateSetup({ isSpeechOn })}
        />
      </RowGroup>
      <Sheet
        isVisible={isSheetVisible}
        title={t('scoreboard.format.title')}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
        onClose={closeSheet}
      >
        <TennisFormatForm format={format} onChange={updateFormat} />
      </Sheet>
    </View>
  );
}
