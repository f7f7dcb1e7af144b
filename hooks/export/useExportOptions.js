import { useMemo, useState } from 'react';
import { DEFAULT_EXPORT_OPTIONS, FREE_EXPORT_OPTIONS } from '../../constants/export';
import { PRO_FEATURES } from '../../constants/pro';
import { resolveExportOptions } from '../../libs/export/options';
import { usePatternStore } from '../../stores/patternStore';
import useProGate from '../pro/useProGate';

const FEATURES_BY_OPTION = {
  format: PRO_FEATURES.mp4,
  width: PRO_FEATURES.highResolution,
  watermark: PRO_FEATURES.noWatermark
};

function needsPro(name, value) {
  return name in FREE_EXPORT_OPTIONS && value !== FREE_EXPORT_OPTIONS[name];
}

/**
 * The form of the Export screen: the result of resolveExportOptions, `setOption(name, value)` and
 * `isLocked(name, value)`. The options follow the current tier, also when Pro lapses.
 */
export default function useExportOptions(sign) {
  const patterns = usePatternStore((state) => state.patterns);
  const { isPro, runWithFeature } = useProGate();
  const [selection, setSelection] = useState(DEFAULT_EXPORT_OPTIONS);
  const resolved = useMemo(
    () => resolveExportOptions(selection, { sign, patterns, isPro }),
    [selection, sign, patterns, isPro]
  );

  function setOption(name, value) {
    const selectValue = () => setSelection((current) => ({ ...current, [name]: value }));
    if (needsPro(name, value)) runWithFeature(FEATURES_BY_OPTION[name], selectValue);
    else selectValue();
  }

  return { ...resolved, setOption, isLocked: (name, value) => !isPro && needsPro(name, value) };
}
