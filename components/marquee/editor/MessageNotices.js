import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getEffectiveDirection } from '../../../libs/marquee/motion';
import { findMissingCharacters } from '../../../libs/marquee/shaping';
import { formatCharacterList } from '../../../libs/signs/characterList';
import { usePatternStore } from '../../../stores/patternStore';
import { useSignDraftStore } from '../../../stores/signDraftStore';
import Notice from '../../common/Notice';

export default function MessageNotices() {
  const { t } = useTranslation();
  const patterns = usePatternStore((state) => state.patterns);
  const { signId, lines, textError, style } = useSignDraftStore();
  const missingCharacters = useMemo(
    () => (textError ? [] : findMissingCharacters(lines, patterns)),
    [lines, patterns, textError]
  );

  if (textError === 'empty' && signId)
    return <Notice message={t('marquee.editor.keepsLastText')} />;
  if (textError) return null;

  const direction = getEffectiveDirection({ lines, direction: style.direction });
  return (
    <>
      {missingCharacters.length > 0 && (
        <Notice
          tone="warning"
          message={t('marquee.editor.missingCharacters', {
            count: missingCharacters.length,
            characters: formatCharacterList(missingCharacters)
          })}
        />
      )}
      {lines.length > 1 && !style.holdStill && (
        <Notice message={t(`marquee.editor.multiline.${direction}`)} />
      )}
    </>
  );
}
