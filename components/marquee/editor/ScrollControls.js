import { useTranslation } from 'react-i18next';
import { DIRECTIONS } from '../../../constants/sign';
import useDraftStyle from '../../../hooks/marquee/useDraftStyle';
import { getEffectiveDirection, isVerticalDirection } from '../../../libs/marquee/motion';
import { useSignDraftStore } from '../../../stores/signDraftStore';
import Icon from '../../common/Icon';
import Section from '../../common/Section';
import SpeedSlider from '../SpeedSlider';
import StyleTiles from './StyleTiles';

export default function ScrollControls() {
  const { t } = useTranslation();
  const [signStyle, updateStyle] = useDraftStyle();
  const isMultiline = useSignDraftStore(({ lines }) => lines.length > 1);
  const effectiveDirection = useSignDraftStore(({ lines, style }) =>
    getEffectiveDirection({ lines, direction: style.direction })
  );

  return (
    <>
      <Section label={t('marquee.speed')} detail={String(signStyle.speed)}>
        <SpeedSlider value={signStyle.speed} onChange={(speed) => updateStyle({ speed })} />
      </Section>
      <StyleTiles
        fieldName="direction"
        values={isMultiline ? DIRECTIONS.filter(isVerticalDirection) : DIRECTIONS}
        selectedValue={effectiveDirection}
        renderPicture={(direction) => <Icon name={`arrow-${direction}`} />}
        onChange={(direction) => updateStyle({ direction })}
      />
    </>
  );
}
