import { createEmitter } from './createEmitter';

export function createFakeAccelerometer() {
  const { subscribe, emit } = createEmitter();
  return { subscribe, emitShake: () => emit({ x: 3, y: 0, z: 1 }) };
}
