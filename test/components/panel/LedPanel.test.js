import { NavigationContext } from '@react-navigation/native';
import { createPicture } from '@shopify/react-native-skia';
import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import LedPanel from '../../../components/panel/LedPanel';
import { drawPanel } from '../../../hooks/panel/panelShader';
import { advanceTime } from '../../support/app';
import { setAppState } from '../../support/device';

jest.mock('../../../hooks/panel/panelShader', () => {
  const actual = jest.requireActual('../../../hooks/panel/panelShader');
  return { ...actual, drawPanel: jest.fn(actual.drawPanel) };
});

// A vertical bar in column 30 that moves 4 columns a second.
const SIGN = { lines: ['|'], speed: 1 };
const COLUMN_COUNT = 61;

function createPanel({ sign, isPaused, isFocused = true, onRender = () => {} } = {}) {
  const navigation = { isFocused: () => isFocused, addListener: () => () => {} };
  return (
    <NavigationContext value={navigation}>
      <Profiler id="panel" onRender={onRender}>
        <LedPanel
          sign={{ ...SIGN, ...sign }}
          isPaused={isPaused}
          columnCount={COLUMN_COUNT}
          rowCount={11}
        />
      </Profiler>
    </NavigationContext>
  );
}

function getBarColumn() {
  const [, , frame] = drawPanel.mock.lastCall;
  return frame.findIndex(Boolean) % COLUMN_COUNT;
}

test('is an image whose label is its text', () => {
  render(createPanel({ sign: { lines: ['GO', 'TEAM'] } }));
  expect(screen.getByRole('img', { name: 'GO TEAM' })).toBeOnTheScreen();
});

test('scrolls four columns a second at speed 1', async () => {
  render(createPanel());
  await advanceTime(1100);
  expect(getBarColumn()).toBe(26);
});

test.each([
  ['continues from its position when the speed changes', { sign: { speed: 2 } }, 18],
  ['continues from its position when the colour changes', { sign: { color: '#00FF00' } }, 22],
  ['keeps its position while paused', { isPaused: true }, 26],
  ['keeps its position on an unfocused screen', { isFocused: false }, 26],
  ['returns to the start when the text changes', { sign: { lines: ['!'] }, isPaused: true }, 30]
])('%s', async (_description, nextProps, expectedColumn) => {
  render(createPanel());
  await advanceTime(1125);
  screen.rerender(createPanel(nextProps));
  await advanceTime(1000);
  expect(getBarColumn()).toBe(expectedColumn);
});

test('stops in the background', async () => {
  render(createPanel());
  await act(() => setAppState('background'));
  await advanceTime(1000);
  expect(getBarColumn()).toBe(30);
});

test('causes no React commit while it plays', async () => {
  const onRender = jest.fn();
  render(createPanel({ sign: { speed: 10, blink: 'random' }, onRender }));
  onRender.mockClear();
  await advanceTime(1000);
  expect(onRender).not.toHaveBeenCalled();
});

test('does not redraw held text', async () => {
  render(createPanel({ sign: { holdStill: true } }));
  await advanceTime(100);
  drawPanel.mockClear();
  await advanceTime(1000);
  expect(drawPanel).not.toHaveBeenCalled();
});

test('disposes one picture for each that it records', async () => {
  render(createPanel({ sign: { blink: 'breathing' } }));
  await advanceTime(1000);
  const picturePrototype = Object.getPrototypeOf(createPicture(() => {}));
  const disposePicture = jest.spyOn(picturePrototype, 'dispose');
  drawPanel.mockClear();
  await advanceTime(1000);
  expect(disposePicture).toHaveBeenCalled();
  expect(disposePicture).toHaveBeenCalledTimes(drawPanel.mock.calls.length);
});
