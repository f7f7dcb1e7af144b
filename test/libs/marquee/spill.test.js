import { computeSpillMap } from '../../../libs/marquee/spill';

test('gives each cell corner the mean of the four dots around it', () => {
  const spillMap = computeSpillMap(Uint8Array.of(200, 0, 0, 40), { columnCount: 2, rowCount: 2 });
  expect([...spillMap]).toEqual([50, 50, 0, 50, 60, 10, 0, 10, 10]);
});
