import { useTranslation } from 'react-i18next';
import { BACKGROUND_COLORS, GRADIENTS } from '../../../constants/sign';
import { LED_COLORS } from '../../../constants/theme';
import useDraftStyle from '../../../hooks/marquee/useDraftStyle';
import { createSolidColorStyle, getSolidColor } from '../../../libs/signs/signColor';
import ColorSwatch from '../../common/ColorSwatch';
import Grid from '../../common/Grid';
import PaletteSwatches from '../../common/PaletteSwatches';
import Section from '../../common/Section';
import CustomColorSwatch from './CustomColorSwatch';
import GradientSample from './GradientSample';
import StyleTiles from './StyleTiles';

const SWATCH_COLUMN_COUNT = 5;

export default function ColorControls() {
  const { t } = useTranslation();
  const [signStyle, updateStyle] = useDraftStyle();
  const solidColor = getSolidColor(signStyle);
  const setSolidColor = (color) => updateStyle(createSolidColorStyle(color));
  const colorLabel = t('marquee.style.color');
  const backgroundLabel = t('marquee.style.background.label');

  return (
    <>
      <Section label={colorLabel}>
        <PaletteSwatches
          label={colorLabel}
          color={solidColor}
          columnCount={SWATCH_COLUMN_COUNT}
          onChange={setSolidColor}
        >
          <CustomColorSwatch
            label={t('marquee.style.customColor')}
            color={signStyle.color}
            isSelected={solidColor !== null && !Object.values(LED_COLORS).includes(solidColor)}
            onChange={setSolidColor}
          />
        </PaletteSwatches>
      </Section>
      <StyleTiles
        fieldName="gradient"
        values={GRADIENTS}
        selectedValue={solidColor ? null : signStyle.gradient}
        renderPicture={(gradient) => <GradientSample gradient={gradient} />}
        onChange={(gradient) => updateStyle({ colorMode: 'gradient', gradient })}
      />
      <Section label={backgroundLabel}>
        <Grid role="radiogroup" aria-label={backgroundLabel} columnCount={SWATCH_COLUMN_COUNT}>
          {Object.entries(BACKGROUND_COLORS).map(([colorName, bgColor]) => (
            <ColorSwatch
              key={colorName}
              label={t(`marquee.style.background.${colorName}`)}
              color={bgColor}
              isSelected={bgColor === signStyle.bgColor}
              onSelect={() => updateStyle({ bgColor })}
            />
          ))}
          <CustomColorSwatch
            label={t('marquee.style.background.custom')}
            color={signStyle.bgColor}
            isSelected={!Object.values(BACKGROUND_COLORS).includes(signStyle.bgColor)}
            onChange={(bgColor) => updateStyle({ bgColor })}
          />
        </Grid>
      </Section>
    </>
  );
}
