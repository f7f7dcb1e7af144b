import { Text } from 'react-native';
import { playPoints } from '../../libs/scoring/matchBuilders';
import { advanceTime, pressButton } from '../../support/app';
import { resumeMatch, startSport, tapPoints } from './scoreboardDriver';

/** Returns the content of each Text, on any screen, that renders during `runScenario`. */
async function listRenderedTexts(runScenario) {
  const renderText = jest.spyOn(Text.prototype, 'render');
  await runScenario();
  const texts = renderText.mock.contexts.map(({ props }) => props.children);
  renderText.mockRestore();
  return texts;
}

test('a clock tick re-renders only the unlit and lit digits of the clock', async () => {
  await startSport('Basketball');
  await pressButton('Start clock');

  const texts = await listRenderedTexts(() => advanceTime(1000));

  expect(texts).toEqual(['88:88', '11:59']);
});

test('a point does not re-render the action buttons', async () => {
  await resumeMatch(playPoints('A'));

  const texts = await listRenderedTexts(() => tapPoints('A'));

  expect(texts.filter((text) => ['30', 'Undo', 'Swap', 'Stats'].includes(text))).toEqual(['30']);
});

test('a point courtside does not also render the live screen', async () => {
  await resumeMatch(playPoints('A'));
  await pressButton('Full screen');

  const texts = await listRenderedTexts(() => tapPoints('A'));

  expect(texts.filter((text) => text === '30')).toHaveLength(1);
});
