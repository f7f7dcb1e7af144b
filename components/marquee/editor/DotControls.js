import { useTranslation } from 'react-i18next';
import { DOT_STYLES, TEXT_SIZES } from '../../../constants/sign';
import useDraftStyle from '../../../hooks/marquee/useDraftStyle';
import Notice from '../../common/Notice';
import OptionBar from '../../common/OptionBar';
import RowGroup from '../../common/RowGroup';
import Section from '../../common/Section';
import SwitchRow from '../../common/SwitchRow';
import DotStyleImage from '../../panel/DotStyleImage';
import StyleTiles from './StyleTiles';

export default function DotControls() {
  const { t } = useTranslation();
  const [signStyle, updateStyle] = useDraftStyle();
  const sizeLabel = t('marquee.style.textSize.label');
  const sizeOptions = TEXT_SIZES.map((value) => ({
    value,
    label: t(`marquee.style.textSize.${value}`)
  }));

  return (
    <>
      <StyleTiles
        fieldName="dotStyle"
        values={DOT_STYLES}
        selectedValue={signStyle.dotStyle}
        columnCount={4}
        renderPicture={(dotStyle) => <DotStyleImage dotStyle={dotStyle} />}
        onChange={(dotStyle) => updateStyle({ dotStyle })}
      />
      <Section label={sizeLabel}>
        {signStyle.holdStill ? (
          <Notice message={t('marquee.style.fittedSize')} />
        ) : (
          <OptionBar
            label={sizeLabel}
            options={sizeOptions}
            value={signStyle.textSize}
            onChange={(textSize) => updateStyle({ textSize })}
          />
        )}
      </Section>
      <RowGroup>
        <SwitchRow
          label={t('marquee.style.mirror')}
          description={t('marquee.style.mirrorHint')}
          value={signStyle.mirror}
          onChange={(mirror) => updateStyle({ mirror })}
        />
      </RowGroup>
    </>
  );
}
