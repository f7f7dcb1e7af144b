import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Grid from '../components/common/Grid';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import CategoryChips from '../components/marquee/templates/CategoryChips';
import TemplateCard from '../components/marquee/templates/TemplateCard';
import { TEMPLATES_BY_CATEGORY } from '../constants/templates';
import { SPACING } from '../constants/theme';
import useSignCreation from '../hooks/marquee/useSignCreation';
import useProGate from '../hooks/pro/useProGate';
import useWindowLayout from '../hooks/useWindowLayout';

const CATEGORIES = Object.keys(TEMPLATES_BY_CATEGORY);
const MIN_COLUMN_WIDTH = 300;
const PHONE_IMAGE_HEIGHT = 100;
const TABLET_IMAGE_HEIGHT = 150;

export default function TemplatesScreen({ navigation }) {
  const { t } = useTranslation();
  const { width, isTablet } = useWindowLayout();
  const { isPro } = useProGate();
  const { addTemplateSign } = useSignCreation();
  const [category, setCategory] = useState(CATEGORIES[0]);

  function chooseTemplate(template) {
    // The second tap of a double tap arrives while this screen is closing.
    if (navigation.isFocused()) addTemplateSign(template);
  }

  return (
    <Screen header={<ScreenHeader title={t('marquee.templates.title')} />}>
      <CategoryChips categories={CATEGORIES} selectedCategory={category} onChange={setCategory} />
      <ScrollView key={category} contentContainerStyle={styles.content}>
        <Grid columnCount={Math.max(1, Math.floor(width / MIN_COLUMN_WIDTH))} gap={SPACING.md}>
          {TEMPLATES_BY_CATEGORY[category].map((template) => (
            <TemplateCard
              key={template.id}
              template={template}
              isLocked={template.isPro && !isPro}
              imageHeight={isTablet ? TABLET_IMAGE_HEIGHT : PHONE_IMAGE_HEIGHT}
              onPress={() => chooseTemplate(template)}
            />
          ))}
        </Grid>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg }
});
