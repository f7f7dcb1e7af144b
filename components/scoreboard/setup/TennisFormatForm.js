import { useTranslation } from 'react-i18next';
import { SPORTS, TENNIS_FORMAT_OPTIONS } from '../../../constants/sports';
import { findPresetId } from '../../../libs/scoring/formats';
import OptionBar from '../../common/OptionBar';
import RowGroup from '../../common/RowGroup';
import Section from '../../common/Section';
import SwitchRow from '../../common/SwitchRow';
import ChoiceGrid from './ChoiceGrid';

const { presets } = SPORTS.tennis;

/** The tennis presets, and beneath them each option of `format`. `onChange` gets changed fields. */
export default function TennisFormatForm({ format, onChange }) {
  const { t } = useTranslation();
  const tiebreakValues = TENNIS_FORMAT_OPTIONS.tiebreakAt[format.gamesPerSet];

  function getChoiceProps(field, values = TENNIS_FORMAT_OPTIONS[field]) {
    return {
      label: t(`scoreboard.format.${field}.label`),
      options: values.map((value) => ({ value, label: t(`scoreboard.format.${field}.${value}`) })),
      value: format[field],
      onChange: (value) => onChange({ [field]: value })
    };
  }

  return (
    <>
      <ChoiceGrid
        {...getChoiceProps('preset', Object.keys(presets))}
        columnCount={3}
        value={findPresetId('tennis', format)}
        onChange={(presetId) => onChange(presets[presetId])}
      />
      <Section label={t('scoreboard.format.setsToWin.label')}>
        <OptionBar {...getChoiceProps('setsToWin')} />
        <OptionBar
          {...getChoiceProps('gamesPerSet')}
          onChange={(gamesPerSet) => onChange({ gamesPerSet, tiebreakAt: gamesPerSet })}
        />
        <OptionBar {...getChoiceProps('tiebreakAt', tiebreakValues)} />
      </Section>
      <Section label={t('scoreboard.format.finalSet.label')}>
        <ChoiceGrid {...getChoiceProps('finalSet')} columnCount={2} />
      </Section>
      <RowGroup>
        <SwitchRow
          label={t('scoreboard.format.noAd')}
          description={t('scoreboard.format.noAdDescription')}
          value={format.noAd}
          onChange={(noAd) => onChange({ noAd })}
        />
      </RowGroup>
    </>
  );
}
