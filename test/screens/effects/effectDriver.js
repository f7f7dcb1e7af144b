import { screen } from '@testing-library/react-native';
import strings from '../../../locales/en/effects.json';
import { createFakeServices } from '../../fakeServices';
import { launchApp, openTab, pressButton, selectOption } from '../../support/app';

/** `microphoneState` sets fields of the fake microphone before the launch. */
export async function openEffects(microphoneState) {
  const services = createFakeServices();
  Object.assign(services.microphone, microphoneState);
  await launchApp(services);
  await openTab('Effects');
  return services;
}

export async function startEffect(effect) {
  await selectOption(strings.names[effect]);
  await pressButton(strings.start[effect]);
}

export function tapEffect() {
  return pressButton(/^(Show|Hide) controls$/);
}

/** Returns the label of the full-screen effect, or null when there is none. */
export function getEffectLabel() {
  return screen.queryByRole('img', { name: / effect/ })?.props['aria-label'] ?? null;
}
