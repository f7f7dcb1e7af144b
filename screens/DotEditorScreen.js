import { useTranslation } from 'react-i18next';
import Button from '../components/common/Button';
import Screen from '../components/common/Screen';
import EditorHeader from '../components/patterns/EditorHeader';
import EditorLayout from '../components/patterns/EditorLayout';
import useDotEditor from '../hooks/patterns/useDotEditor';
import useOverwriteConfirmation from '../hooks/patterns/useOverwriteConfirmation';
import usePatternInsertion from '../hooks/patterns/usePatternInsertion';
import { isBlankGrid } from '../libs/patterns/grid';

/** Edits the pattern `route.params.patternId`, or a new one when that is undefined. */
export default function DotEditorScreen({ route }) {
  const { t } = useTranslation();
  const { editor, grid, pattern } = useDotEditor(route.params.patternId);
  const insertPattern = usePatternInsertion();
  useOverwriteConfirmation(editor, pattern);

  const insertButton = (
    <Button
      label={t('patterns.editor.insert')}
      disabled={isBlankGrid(grid)}
      onPress={() => insertPattern(pattern)}
    />
  );

  return (
    <Screen header={<EditorHeader pattern={pattern} grid={grid} />}>
      <EditorLayout editor={editor} action={insertButton} />
    </Screen>
  );
}
