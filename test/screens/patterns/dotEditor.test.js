import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { moveSlider, pressButton, resizeWindow, sendAppToBackground } from '../../support/app';
import { WINDOW_SIZES } from '../../support/device';
import { formatGrid } from '../../support/patterns';
import { createProServices } from '../../support/pro';
import { createSign } from '../../support/signs';
import { readStoredValues } from '../../support/storedRecords';
import { getMessageField } from '../marquee/signDriver';
import { dragThroughPoints, drawStroke, getCellPoint, launchOnLibrary } from './patternDriver';

let services;

beforeEach(async () => {
  services = await launchOnLibrary(createProServices({ sign: [createSign()] }));
  await pressButton('New drawing');
});

/** Returns the top row of each stored pattern. */
function readStoredTopRows() {
  return readStoredValues(services.storage, 'pattern').map((pattern) => formatGrid(pattern)[0]);
}

async function resizeGridTo(width) {
  await pressButton('Size');
  await moveSlider('Width', width);
  await pressButton('Resize');
}

test('each stroke is saved to the same drawing as it ends', async () => {
  await drawStroke([0, 0], [3, 0]);
  await drawStroke([6, 0]);

  expect(readStoredTopRows()).toEqual(['####..#..']);
});

test('a new drawing is inserted in the sign', async () => {
  await drawStroke([0, 0]);

  await pressButton('Insert in sign');

  expect(getMessageField()).toHaveProp('value', 'GO TEAM{Drawing 1}');
});

test('leaving an untouched grid saves nothing', async () => {
  await pressButton('Back');

  expect(screen.getByText('No drawings yet')).toBeOnTheScreen();
});

test('undoing every stroke of a new drawing saves nothing', async () => {
  await drawStroke([0, 0]);

  await pressButton('Undo');

  expect(readStoredTopRows()).toEqual([]);
});

test('clearing the grid turns every dot off', async () => {
  await drawStroke([0, 0], [3, 0]);

  await pressButton('Clear');

  expect(screen.getByLabelText('Grid of 9 by 7, 0 dots lit')).toBeOnTheScreen();
});

test('clearing the grid keeps the last saved drawing', async () => {
  await drawStroke([0, 0], [3, 0]);

  await pressButton('Clear');

  expect(readStoredTopRows()).toEqual(['####.....']);
});

test('inverting is saved', async () => {
  await drawStroke([0, 0]);

  await pressButton('Invert');

  expect(readStoredTopRows()).toEqual(['.########']);
});

test.each([
  ['going back', () => pressButton('Back')],
  ['leaving the app', sendAppToBackground],
  ['rotating', () => resizeWindow(WINDOW_SIZES.phoneLandscape)]
])('%s in the middle of a stroke saves it', async (_description, interruptStroke) => {
  await act(async () => getByGestureTestId('drawing').handlers.onBegin(getCellPoint(2, 0)));

  await interruptStroke();

  expect(readStoredTopRows()).toEqual(['..#......']);
});

test('shrinking says how many dots it cuts off', async () => {
  await drawStroke([0, 0], [7, 0]);

  await pressButton('Size');
  await moveSlider('Width', 5);

  expect(screen.getByText('3 lit dots will be cut off. You can undo this.')).toBeOnTheScreen();
});

test('shrinking can be undone', async () => {
  await drawStroke([0, 0], [7, 0]);
  await resizeGridTo(5);

  await pressButton('Undo');

  expect(readStoredTopRows()).toEqual(['########.']);
});

test('two fingers move the grid without painting', async () => {
  await resizeGridTo(16);
  const points = [
    { ...getCellPoint(5, 0), translationX: 0 },
    { ...getCellPoint(2, 0), translationX: -132 }
  ];

  await dragThroughPoints('drawing', points, 2);
  await drawStroke([0, 0]);

  expect(readStoredTopRows()).toEqual(['...#............']);
});

test('a touch on the preview moves the grid there', async () => {
  await resizeGridTo(16);

  await dragThroughPoints('viewport', [{ x: 350, y: 0 }]);
  await drawStroke([7, 0]);

  expect(readStoredTopRows()).toEqual(['...............#']);
});

describe('with a screen reader', () => {
  const getGrid = () => screen.getByLabelText(/^Grid of/);

  async function performActions(...actionNames) {
    for (const actionName of actionNames) {
      const event = { nativeEvent: { actionName } };
      await act(async () => fireEvent(getGrid(), 'accessibilityAction', event));
    }
  }

  test('the grid reports the dot under the cursor', async () => {
    await performActions('nextRow', 'increment', 'increment');

    expect(getGrid()).toHaveAccessibilityValue({ text: 'Row 2, column 3, unlit' });
  });

  test('activating the grid toggles the dot under the cursor', async () => {
    await performActions('increment', 'activate');

    expect(readStoredTopRows()).toEqual(['.#.......']);
  });
});
