import { useTranslation } from 'react-i18next';
import ActionBar from '../components/common/ActionBar';
import Button from '../components/common/Button';
import Screen from '../components/common/Screen';
import TabHeader from '../components/common/TabHeader';
import EffectGrid from '../components/effects/EffectGrid';
import EffectsLayout from '../components/effects/EffectsLayout';
import EffectSummary from '../components/effects/EffectSummary';
import MicrophoneNotice from '../components/effects/MicrophoneNotice';
import PresetSliders from '../components/effects/PresetSliders';
import { EFFECTS } from '../constants/effects';
import useEffectLauncher from '../hooks/effects/useEffectLauncher';
import useServices from '../hooks/useServices';
import { useEffectsStore } from '../stores/effectsStore';

export default function EffectsScreen() {
  const { t } = useTranslation();
  const { links } = useServices();
  const preset = useEffectsStore((state) => state.presets[state.selectedEffect]);
  const updatePreset = useEffectsStore((state) => state.updatePreset);
  const { startEffect, microphonePermission } = useEffectLauncher();

  const { effect } = preset;
  const isDenied = EFFECTS[effect].needsMicrophone && microphonePermission.status === 'denied';
  const handleStart = () => startEffect(effect);
  const handleChange = (changes) => updatePreset(effect, changes);

  const actionBar = (
    <ActionBar hasDivider={false}>
      {isDenied && microphonePermission.canAskAgain && (
        <Button label={t('common.tryAgain')} variant="secondary" onPress={handleStart} />
      )}
      {isDenied ? (
        <Button label={t('common.openSettings')} onPress={() => links.openSettings()} />
      ) : (
        <Button label={t(`effects.start.${effect}`)} icon="play" onPress={handleStart} />
      )}
    </ActionBar>
  );

  return (
    <Screen header={<TabHeader title={t('effects.title')} />}>
      <EffectsLayout
        grid={<EffectGrid />}
        summary={<EffectSummary preset={preset} />}
        sliders={<PresetSliders preset={preset} onChange={handleChange} />}
        notice={isDenied && <MicrophoneNotice />}
        actionBar={actionBar}
      />
    </Screen>
  );
}
