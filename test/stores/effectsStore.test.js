import { createEffectsStore } from '../../stores/effectsStore';
import { loadRepository } from '../../stores/storage/repository';
import { createFakeStorage } from '../fakeStorage';
import { formatStoredRecords } from '../support/storedRecords';

const STROBE_PRESET = { effect: 'strobe', color: '#2EE6FF', frequencyHz: 20, sensitivity: 60 };

async function loadPresets(presets) {
  const effects = { selectedEffect: 'strobe', presets, hasAcceptedWarning: true };
  const repository = await loadRepository(createFakeStorage(formatStoredRecords({ effects })));
  return createEffectsStore({ repository }).getState().presets;
}

test('loads a stored preset', async () => {
  const presets = await loadPresets({ strobe: STROBE_PRESET });

  expect(presets.strobe).toEqual(STROBE_PRESET);
});

test('gives an effect with no stored preset its defaults', async () => {
  const presets = await loadPresets({ strobe: STROBE_PRESET });

  expect(presets.candle.color).toBe('#FF9500');
});

test('does not load a frequency above 20 Hz', async () => {
  const presets = await loadPresets({ strobe: { ...STROBE_PRESET, frequencyHz: 21 } });

  expect(presets.strobe.frequencyHz).toBe(2.5);
});
