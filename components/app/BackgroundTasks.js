import { FEATURES } from '../../wiring';

/** Runs the work that belongs to no screen, for as long as the app is open. */
export default function BackgroundTasks() {
  FEATURES.flatMap((feature) => feature.rootHooks).forEach((runHook) => runHook());
  return null;
}
