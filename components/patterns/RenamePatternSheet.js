import { useTranslation } from 'react-i18next';
import { MAX_PATTERN_NAME_LENGTH } from '../../constants/patterns';
import { MAX_CHARACTER_COUNT } from '../../constants/sign';
import { findSignTextError } from '../../libs/marquee/signText';
import { findPatternNameError, normalizePatternName } from '../../libs/patterns/patternNames';
import { renamePatternTokens } from '../../libs/patterns/patternUsage';
import { usePatternStore } from '../../stores/patternStore';
import { useSignStore } from '../../stores/signStore';
import NameSheet from '../common/NameSheet';

/** Renames `pattern` and its token in every sign. */
export default function RenamePatternSheet({ pattern, isVisible, onClose }) {
  const { t } = useTranslation();
  const { patterns, updatePattern } = usePatternStore();
  const { signs, replaceSignLines } = useSignStore();

  function validateName(text) {
    const name = normalizePatternName(text);
    const otherPatterns = patterns.filter(({ id }) => id !== pattern.id);
    const nameError = findPatternNameError(name, otherPatterns);
    if (nameError) return t(`patterns.name.${nameError}`);

    const renamedSigns = renamePatternTokens(signs, pattern.name, name);
    const invalidSign = renamedSigns.find(({ lines }) => findSignTextError(lines));
    if (!invalidSign) return null;
    return t('patterns.name.signTooLong', {
      signName: invalidSign.name,
      limit: MAX_CHARACTER_COUNT
    });
  }

  function renamePattern(text) {
    const name = normalizePatternName(text);
    updatePattern(pattern.id, { name });
    renamePatternTokens(signs, pattern.name, name).forEach(({ id, lines }) =>
      replaceSignLines(id, lines)
    );
  }

  return (
    <NameSheet
      isVisible={isVisible}
      title={t('patterns.rename')}
      initialName={pattern.name}
      maxLength={MAX_PATTERN_NAME_LENGTH}
      validateName={validateName}
      onSubmit={renamePattern}
      onClose={onClose}
    />
  );
}
