import { useTranslation } from 'react-i18next';
import { BLINK_MODES } from '../../../constants/sign';
import useDraftStyle from '../../../hooks/marquee/useDraftStyle';
import Icon from '../../common/Icon';
import RowGroup from '../../common/RowGroup';
import SwitchRow from '../../common/SwitchRow';
import ScrollControls from './ScrollControls';
import StyleTiles from './StyleTiles';

const BLINK_ICONS = {
  none: 'lightbulb-outline',
  sequential: 'chevron-triple-right',
  random: 'shimmer',
  breathing: 'sine-wave'
};

export default function MotionControls() {
  const { t } = useTranslation();
  const [signStyle, updateStyle] = useDraftStyle();
  return (
    <>
      <RowGroup>
        <SwitchRow
          label={t('marquee.style.holdStill')}
          description={t('marquee.style.holdStillHint')}
          value={signStyle.holdStill}
          onChange={(holdStill) => updateStyle({ holdStill })}
        />
      </RowGroup>
      {!signStyle.holdStill && <ScrollControls />}
      <StyleTiles
        fieldName="blink"
        values={BLINK_MODES}
        selectedValue={signStyle.blink}
        renderPicture={(blink) => <Icon name={BLINK_ICONS[blink]} />}
        onChange={(blink) => updateStyle({ blink })}
      />
    </>
  );
}
