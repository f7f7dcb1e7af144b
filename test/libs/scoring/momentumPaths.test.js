import { createMomentumPaths } from '../../../libs/scoring/momentumPaths';

test('draws the lead of team A above the axis and that of team B below it', () => {
  const momentum = { leads: [3, -3], maxLead: 3, setStartIndexes: [1] };
  expect(createMomentumPaths(momentum, { width: 80, height: 60 })).toEqual({
    A: 'M0 30V0.0H10.0V30.0H20.0V30Z',
    B: 'M0 30V30.0H10.0V60.0H20.0V30Z',
    axes: 'M0 30H80M10.0 0V60'
  });
});
