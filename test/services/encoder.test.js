import { createVideoEncoder } from '../../services/encoder';

const FILE_URI = 'file:///cache/sign.mp4';
const SETTINGS = { width: 2, height: 2, fps: 15, bitRate: 1500000 };

/** Returns a native module that appends each call to `calls`. */
function createNativeModule(calls) {
  const names = ['openVideo', 'appendFrame', 'finishVideo', 'releaseVideo'];
  return Object.fromEntries(
    names.map((name) => [name, async (...args) => calls.push([name, ...args])])
  );
}

test('is unavailable without the native module', () => {
  expect(createVideoEncoder(null).isAvailable).toBe(false);
});

test('names the file in every native call', async () => {
  const calls = [];
  const rgbaBytes = new Uint8Array(16);

  const writer = await createVideoEncoder(createNativeModule(calls)).openWriter(FILE_URI, SETTINGS);
  await writer.append(rgbaBytes);
  await writer.finish();
  await writer.release();

  expect(calls).toEqual([
    ['openVideo', FILE_URI, SETTINGS],
    ['appendFrame', FILE_URI, rgbaBytes],
    ['finishVideo', FILE_URI],
    ['releaseVideo', FILE_URI]
  ]);
});
