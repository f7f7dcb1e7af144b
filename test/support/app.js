import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { createFakeServices } from '../fakeServices';
import { setAppState, setWindowSize } from './device';

/** Advances the fake clock, running the timers and promises that fall due. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real App, waits for hydration, and returns its stand-in services. */
export async function launchApp(services = createFakeServices()) {
  render(<App services={services} />);
  await advanceTime(0);
  return services;
}

/** Closes the app and, `closedDurationMs` later, launches it on the same storage. */
export async function relaunchApp(services, closedDurationMs = 0) {
  await sendAppToBackground();
  screen.unmount();
  jest.setSystemTime(Date.now() + closedDurationMs);
  setAppState('active');
  await launchApp(services);
}

export function sendAppToBackground() {
  return act(async () => setAppState('background'));
}

/** Suspends the app for `durationMs`, during which no timer runs, and then resumes it. */
export async function suspendApp(durationMs) {
  await sendAppToBackground();
  jest.setSystemTime(Date.now() + durationMs);
  await act(async () => setAppState('active'));
}

export function resizeWindow(size) {
  return act(async () => setWindowSize(size));
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(0);
}

export function pressButton(name) {
  return pressElement(screen.getByRole('button', { name }));
}

export async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

/** Presses a button `pressCount` times with no render in between. */
export function pressButtonRapidly(name, pressCount) {
  const button = screen.getByRole('button', { name });
  return act(async () => {
    for (let index = 0; index < pressCount; index++) fireEvent.press(button);
  });
}

export function selectOption(name) {
  return pressElement(screen.getByRole('radio', { name }));
}

export function toggleSwitch(name) {
  return pressElement(screen.getByRole('switch', { name }));
}

// React Navigation gives tabs the button role on iOS. The tab bar is last in the tree.
export function openTab(name) {
  return pressElement(screen.getAllByRole(/^(tab|button)$/, { name }).at(-1));
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export async function moveSlider(label, value) {
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
  await advanceTime(0);
}

export function shakeDevice({ accelerometer }) {
  return act(async () => accelerometer.emitShake());
}

export function queryExitButton() {
  return screen.queryByRole('button', { name: 'Exit full screen' });
}
