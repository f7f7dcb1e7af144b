import { requireOptionalNativeModule } from 'expo';

/** The Encoder interface of docs/export.md. `nativeModule` is null in a build that lacks it. */
export function createVideoEncoder(nativeModule) {
  return {
    isAvailable: nativeModule !== null,

    async openWriter(fileUri, settings) {
      await nativeModule.openVideo(fileUri, settings);
      return {
        append: (rgbaBytes) => nativeModule.appendFrame(fileUri, rgbaBytes),
        finish: () => nativeModule.finishVideo(fileUri),
        release: () => nativeModule.releaseVideo(fileUri)
      };
    }
  };
}

export default createVideoEncoder(requireOptionalNativeModule('VideoEncoder'));
