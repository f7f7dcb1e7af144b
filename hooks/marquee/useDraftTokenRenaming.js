import { useEffect } from 'react';
import { renamePatternTokens } from '../../libs/patterns/patternUsage';
import { isOverLimit } from '../../libs/signs/signDraft';
import { useStores } from '../../stores/storeContext';

/** Applies pattern renames to over-limit draft text, which is in no stored sign to be rewritten. */
export default function useDraftTokenRenaming() {
  const stores = useStores();

  useEffect(() => {
    function renameDraftTokens(oldName, newName) {
      const draft = stores.signDraft.getState();
      const [renamedDraft] = renamePatternTokens([draft], oldName, newName);
      if (renamedDraft && isOverLimit(draft)) draft.setText(renamedDraft.lines.join('\n'));
    }

    return stores.patterns.subscribe(({ patterns }, previousState) => {
      for (const { id, name } of previousState.patterns) {
        const newName = patterns.find((pattern) => pattern.id === id)?.name ?? name;
        if (newName !== name) renameDraftTokens(name, newName);
      }
    });
  }, [stores]);
}
