import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Row from '../common/Row';
import ScalePressable from '../common/ScalePressable';

/** A font's row, which expands to the `paragraphs` of its licence. */
export default function LicenseRow({ fontName, usage, paragraphs }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ScalePressable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Row label={fontName} description={usage}>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={COLORS.secondaryText} />
        </Row>
      </ScalePressable>
      {isExpanded && (
        <View style={styles.text}>
          {paragraphs.map((paragraph, index) => (
            <AppText key={index} variant="caption" color={COLORS.secondaryText}>
              {paragraph}
            </AppText>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg }
});
