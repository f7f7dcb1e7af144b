import * as v from 'valibot';
import { createStore } from 'zustand';
import { CLOCK_SEGMENTS, DEFAULT_DIGIT_COLORS } from '../constants/clock';
import { colorSchema } from '../libs/schemas';
import {
  pauseCountdown,
  resetCountdown,
  resumeCountdown,
  startCountdown
} from '../libs/time/countdown';
import { appendDigits, createEntry, deleteLastDigit, EMPTY_ENTRY } from '../libs/time/keypadEntry';
import { recordLap, resetStopwatch, startStopwatch, stopStopwatch } from '../libs/time/stopwatch';
import { checkpointTimer, INITIAL_TIMER, timerSchema } from '../libs/time/timerState';
import { createStoreHook } from './storeContext';

const DEFAULT_PREFERENCES = {
  segment: 'clock',
  digitColors: DEFAULT_DIGIT_COLORS,
  hasOpenedExactAlarmSettings: false
};

const preferencesSchema = v.object({
  segment: v.picklist(CLOCK_SEGMENTS),
  digitColors: v.object(v.entriesFromList(CLOCK_SEGMENTS, colorSchema)),
  hasOpenedExactAlarmSettings: v.boolean()
});

/** The countdown's notification follows `timer`, so any caller can use these actions. */
export function createTimerStore({ repository }) {
  const timerRecord = repository.openRecord('timer', timerSchema);
  const preferencesRecord = repository.openRecord('clockPreferences', preferencesSchema);
  const initialTimer = timerRecord.storedValue ?? INITIAL_TIMER;

  return createStore((set, get) => {
    function updateTimer(reduceTimer) {
      const timer = reduceTimer(get().timer, Date.now());
      if (timer === get().timer) return;
      set({ timer });
      timerRecord.saveValue(timer);
    }

    function updatePreferences(changes) {
      const preferences = { ...get().preferences, ...changes };
      set({ preferences });
      preferencesRecord.saveValue(preferences);
    }

    return {
      timer: initialTimer,
      preferences: preferencesRecord.storedValue ?? DEFAULT_PREFERENCES,
      keypadEntry: createEntry(initialTimer.countdownTotalMs),
      /** While false, the next digit replaces `keypadEntry`. */
      isTyping: false,
      /** Null until the system has answered a permission request. */
      isNotificationAllowed: null,

      selectSegment: (segment) => updatePreferences({ segment }),
      setDigitColor: (segment, color) =>
        updatePreferences({ digitColors: { ...get().preferences.digitColors, [segment]: color } }),
      markExactAlarmSettingsOpened: () => updatePreferences({ hasOpenedExactAlarmSettings: true }),
      setNotificationAllowed: (isNotificationAllowed) => set({ isNotificationAllowed }),

      setKeypadEntry: (keypadEntry) => set({ keypadEntry, isTyping: false }),
      typeDigits(digits) {
        const entry = get().isTyping ? get().keypadEntry : EMPTY_ENTRY;
        set({ keypadEntry: appendDigits(entry, digits), isTyping: true });
      },
      deleteLastDigit: () =>
        set({ keypadEntry: deleteLastDigit(get().keypadEntry), isTyping: true }),

      /** Throws a RangeError unless `isValidCountdownDuration(durationMs)`. */
      startCountdown(durationMs) {
        updateTimer((timer, nowMs) => startCountdown(timer, nowMs, durationMs));
        get().setKeypadEntry(createEntry(durationMs));
      },
      pauseCountdown: () => updateTimer(pauseCountdown),
      resumeCountdown: () => updateTimer(resumeCountdown),
      resetCountdown: () => updateTimer(resetCountdown),

      startStopwatch: () => updateTimer(startStopwatch),
      stopStopwatch: () => updateTimer(stopStopwatch),
      recordLap: () => updateTimer(recordLap),
      resetStopwatch: () => updateTimer(resetStopwatch),

      checkpointTimer: () => updateTimer(checkpointTimer)
    };
  });
}

export const useTimerStore = createStoreHook('timer');
