import { useTranslation } from 'react-i18next';
import { SPORTS } from '../../../constants/sports';
import { findPresetId } from '../../../libs/scoring/formats';
import { getSetupFormat } from '../../../libs/scoring/setup';
import { describeFormat } from '../../../libs/scoring/text/formatText';
import { useMatchSetupStore } from '../../../stores/matchSetupStore';
import OptionBar from '../../common/OptionBar';
import Row from '../../common/Row';
import RowGroup from '../../common/RowGroup';
import SwitchRow from '../../common/SwitchRow';

/** The rules of a sport other than tennis, and the choices that it has. */
export default function SportOptions() {
  const { t } = useTranslation();
  const { setup, updateFormat } = useMatchSetupStore();
  const format = getSetupFormat(setup);
  const { presets } = SPORTS[setup.sport];
  const presetIds = Object.keys(presets);

  return (
    <>
      {presetIds.length > 1 && (
        <OptionBar
          label={t('scoreboard.setup.gameLength')}
          options={presetIds.map((value) => ({
            value,
            label: t('scoreboard.setup.gamesTo', presets[value])
          }))}
          value={findPresetId(setup.sport, format)}
          onChange={(presetId) => updateFormat(presets[presetId])}
        />
      )}
      <RowGroup>
        <Row
          label={t('scoreboard.setup.rules')}
          description={describeFormat(t, setup.sport, format)}
        />
        {'hasClock' in format && (
          <SwitchRow
            label={t('scoreboard.setup.clock')}
            value={format.hasClock}
            onChange={(isOn) => updateFormat({ hasClock: isOn })}
          />
        )}
      </RowGroup>
    </>
  );
}
