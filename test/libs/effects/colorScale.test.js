import { COLOR_STEPS, findColorStepIndex } from '../../../libs/effects/colorScale';

test('the scale ends in pure white', () => {
  expect(COLOR_STEPS.at(-1)).toEqual({ color: '#FFFFFF', names: ['white'] });
});

test('a step between two stops is their mix and has both names', () => {
  expect(COLOR_STEPS[2]).toEqual({ color: '#FF6818', names: ['red', 'orange'] });
});

test('the colour of each step maps back to its index', () => {
  expect(COLOR_STEPS.map(({ color }) => findColorStepIndex(color))).toEqual([
    ...COLOR_STEPS.keys()
  ]);
});

test('a colour that is not on the scale maps to the nearest step', () => {
  expect(COLOR_STEPS[findColorStepIndex('#FF0000')].names).toEqual(['red']);
});
