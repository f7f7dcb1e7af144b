import { undoAction } from '../../libs/scoring/match';
import { createMatchStore } from '../../stores/matchStore';
import { createFakeStorage } from '../fakeStorage';
import { AWAY, HOME, playPoints, WHOLE_MATCH } from '../libs/scoring/matchBuilders';
import { loadStoreDependencies } from './storeDependencies';

const OPTIONS = { sport: 'tennis', teamA: HOME, teamB: AWAY };

let storage;
let store;

async function loadStore() {
  return createMatchStore(await loadStoreDependencies(storage));
}

async function loadState() {
  return (await loadStore()).getState();
}

function playMatch(points) {
  store.getState().startMatch(OPTIONS);
  store.getState().updateMatch((match) => playPoints(points, match));
}

beforeEach(async () => {
  storage = createFakeStorage();
  store = await loadStore();
});

test('lists a match as a result once it is finished', () => {
  playMatch(WHOLE_MATCH);
  expect(store.getState().results).toMatchObject([{ id: 'id-1', winner: 'A' }]);
});

test('removes the result when its last point is undone', () => {
  playMatch(WHOLE_MATCH);
  store.getState().updateMatch(undoAction);
  expect(store.getState().results).toEqual([]);
});

test('returns null for a point after the end of the match', () => {
  playMatch(WHOLE_MATCH);
  expect(store.getState().updateMatch((match) => playPoints('B', match))).toBeNull();
});

test('stores a replaced match as a result without undo steps', async () => {
  playMatch('AAB');
  playMatch('');
  expect(await loadState()).toMatchObject({
    match: { id: 'id-2' },
    results: [{ id: 'id-1', pointLog: 'AAB', endedEarly: true, history: [] }]
  });
});

test('drops a replaced match that never started', () => {
  playMatch('');
  playMatch('');
  expect([...storage.texts.keys()]).toEqual(['dotglow:match:id-2']);
});

test('deletes a result from storage', async () => {
  playMatch(WHOLE_MATCH);
  store.getState().deleteResult('id-1');
  expect(await loadState()).toMatchObject({ match: null, results: [] });
});
