import { useTranslation } from 'react-i18next';
import { createUniqueName } from '../../libs/patterns/patternNames';
import { usePatternStore } from '../../stores/patternStore';
import useAnalytics from '../useAnalytics';

/** Returns `createPattern(grid)`, which saves `grid` under a default name and returns the pattern. */
export default function usePatternCreation() {
  const { t } = useTranslation();
  const trackEvent = useAnalytics();
  const { patterns, addPattern } = usePatternStore();

  return function createPattern(grid) {
    const name = createUniqueName((number) => t('patterns.defaultName', { number }), patterns);
    trackEvent('pattern_added');
    return addPattern({ ...grid, name });
  };
}
