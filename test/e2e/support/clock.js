import { INITIAL_TIMER } from '../../../libs/time/timerState';

/** Launches the app with the stored `timer` fields, and opens the Clock tab's segment `label`. */
export async function launchOnSegment(app, label, timer) {
  await app.launch(timer && { timer: { ...INITIAL_TIMER, ...timer } });
  await app.openTab('Clock');
  await app.pressButton(label);
}
