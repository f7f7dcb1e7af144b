import { createEmitter } from './createEmitter';

/** The incoming half of the links service. `emitUrl` delivers a link to the running app. */
export function createFakeIncomingLinks(launchUrl) {
  const { subscribe, emit } = createEmitter();
  return {
    subscribe(listener) {
      if (launchUrl) listener(launchUrl);
      return subscribe(listener);
    },
    emitUrl: emit
  };
}
