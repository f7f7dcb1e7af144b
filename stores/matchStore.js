import { createStore } from 'zustand';
import { applyAction, canUndo, clearHistory, createMatch } from '../libs/scoring/match';
import { matchSchema } from '../libs/scoring/matchSchema';
import { syncClock } from '../libs/scoring/timed/clock';
import { createStoreHook } from './storeContext';

function isFinished(match) {
  return match.status === 'finished';
}

/** A match without a first action sorts as the newest. */
function getStartMs({ startedAt }) {
  return startedAt ? Date.parse(startedAt) : Number.MAX_SAFE_INTEGER;
}

function omitMatch(matches, id) {
  return matches.filter((match) => match.id !== id);
}

function createInitialState(storedMatches) {
  const matches = [...storedMatches].sort(
    (first, second) => getStartMs(second) - getStartMs(first)
  );
  const latest = matches.find((match) => !isFinished(match)) ?? matches.find(canUndo);
  return {
    match: latest ? syncClock(latest, Date.now()) : null,
    results: matches.filter(isFinished)
  };
}

/**
 * `match` is the latest match, finished or not, and the only one with undo steps. `results` are the
 * finished matches, newest first. A match keeps one record for life, so every action is one write.
 */
export function createMatchStore({ repository, createId }) {
  const collection = repository.openCollection('match', matchSchema);

  return createStore((set, get) => {
    function saveMatch(match) {
      const otherResults = omitMatch(get().results, match.id);
      set({ match, results: isFinished(match) ? [match, ...otherResults] : otherResults });
      collection.saveValue(match);
    }

    /** Keeps a started match as a result, ended early if necessary, and drops any other. */
    function archiveMatch(match) {
      if (match.startedAt === null) {
        collection.removeValue(match.id);
        return;
      }
      // Ending it at its last action keeps idle time out of its duration.
      const at = match.history.at(-1)?.at ?? match.startedAt;
      saveMatch(clearHistory(applyAction(match, { type: 'endMatch', at })));
    }

    return {
      ...createInitialState(collection.storedValues),

      /** `options` are those of createMatch; an earlier match serves as the options of a rematch. */
      startMatch(options) {
        if (get().match) archiveMatch(get().match);
        saveMatch(createMatch({ ...options, id: createId() }));
      },

      /** Saves and returns `transformMatch(match)`, or returns null when it changes nothing. */
      updateMatch(transformMatch) {
        const match = transformMatch(get().match);
        if (match === get().match) return null;
        saveMatch(match);
        return match;
      },

      deleteResult(id) {
        const { match, results } = get();
        set({ match: match?.id === id ? null : match, results: omitMatch(results, id) });
        collection.removeValue(id);
      }
    };
  });
}

export const useMatchStore = createStoreHook('match');
