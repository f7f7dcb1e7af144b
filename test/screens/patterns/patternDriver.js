import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { launchApp, pressButton } from '../../support/app';
import { matchSignCard } from '../../support/signs';

/** Launches the app, opens the sign "Go team" and then its drawings. Returns `services`. */
export async function launchOnLibrary(services) {
  await launchApp(services);
  await pressButton(matchSignCard('Go team'));
  await pressButton('Draw');
  return services;
}

/** The measured box is too low for any grid, so cells are 44 points from the top-left corner. */
export function getCellPoint(column, row) {
  return { x: 22 + 44 * column, y: 22 + 44 * row };
}

/** Performs the pan gesture `testId` through `points`. */
export function dragThroughPoints(testId, points, numberOfPointers = 1) {
  const moves = points.map((point) => ({ ...point, numberOfPointers, state: State.ACTIVE }));
  const events = [{ ...points[0], state: State.BEGAN }, ...moves, { state: State.END }];
  return act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

/** Each cell is `[column, row]`. */
export function drawStroke(...cells) {
  return dragThroughPoints(
    'drawing',
    cells.map((cell) => getCellPoint(...cell))
  );
}
