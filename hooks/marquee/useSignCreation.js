import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PRO_FEATURES } from '../../constants/pro';
import { useStores } from '../../stores/storeContext';
import useProGate from '../pro/useProGate';
import useAnalytics from '../useAnalytics';
import useDraftExit from './useDraftExit';
import useEditorNavigation from './useEditorNavigation';

/** Returns every action that adds a sign. Each one is stable and passes the Pro gate first. */
export default function useSignCreation() {
  const { t } = useTranslation();
  const stores = useStores();
  const { runWithFeature } = useProGate();
  const trackEvent = useAnalytics();
  const exitDraft = useDraftExit();
  const showEditor = useEditorNavigation();

  return useMemo(() => {
    const signActions = stores.signs.getState();
    const { openDraft } = stores.signDraft.getState();

    // The draft is saved before the gate counts the signs, and every `action` replaces it, so a
    // new sign that is still unsaved cannot exceed the limit later.
    function runGatedAction({ source, feature = PRO_FEATURES.unlimitedSigns }, action) {
      exitDraft(() =>
        runWithFeature(feature, () => {
          action();
          trackEvent('sign_started', { source });
        })
      );
    }

    function addTemplateSign({ id, isPro, signDefaults }) {
      const feature = isPro ? PRO_FEATURES.proTemplates : PRO_FEATURES.unlimitedSigns;
      runGatedAction({ source: 'template', feature }, () => {
        openDraft(signActions.addSign({ ...signDefaults, templateId: id }).id);
        showEditor();
      });
    }

    function startNewSign() {
      runGatedAction({ source: 'new' }, () => {
        openDraft(null);
        showEditor();
      });
    }

    function duplicateSign({ id, name }) {
      runGatedAction({ source: 'duplicate' }, () => {
        openDraft(signActions.duplicateSign(id, t('marquee.list.copyName', { name })).id);
      });
    }

    return { addTemplateSign, startNewSign, duplicateSign };
  }, [exitDraft, runWithFeature, showEditor, stores, t, trackEvent]);
}
