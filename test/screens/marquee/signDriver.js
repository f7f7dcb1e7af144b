import { fireEvent, screen } from '@testing-library/react-native';
import LedPanel from '../../../components/panel/LedPanel';
import { createFakeServices } from '../../fakeServices';
import { launchApp, pressButton } from '../../support/app';
import { createSign } from '../../support/signs';
import { readStoredValues } from '../../support/storedRecords';

export function launchWithSigns(signs = [createSign()]) {
  return launchApp(createFakeServices({ sign: signs }));
}

/** Launches with the sign "Go team", presses `buttonName` and returns the services. */
export async function launchAndPress(buttonName, signOverrides) {
  const services = await launchWithSigns([createSign(signOverrides)]);
  await pressButton(buttonName);
  return services;
}

export function readStoredSigns({ storage }) {
  return readStoredValues(storage, 'sign');
}

/** Returns the props of the topmost live panel; a canvas has no pixels in Jest. */
export function getPanelProps() {
  return screen.UNSAFE_getAllByType(LedPanel).at(-1).props;
}

export function getMessageField() {
  return screen.getByLabelText('Message');
}

export function moveCursor(index) {
  const selection = { start: index, end: index };
  fireEvent(getMessageField(), 'selectionChange', { nativeEvent: { selection } });
}
