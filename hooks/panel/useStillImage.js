import { useEffect, useEffectEvent, useState } from 'react';
import { scheduleFrameTask } from '../../libs/frameQueue';
import { createLruCache } from '../../libs/lruCache';

const MAX_CACHED_IMAGE_COUNT = 200;

const uriCache = createLruCache(MAX_CACHED_IMAGE_COUNT);

/**
 * Returns the URI that `renderImage` gives for `cacheKey`. A picture that is not cached is rendered
 * in a later display frame, and never if its view unmounts first, as in a fast scroll. Until then
 * the result is the previous picture, or undefined. A null `cacheKey` renders nothing.
 */
export default function useStillImage(cacheKey, renderImage) {
  const cachedUri = uriCache.get(cacheKey);
  const [latestUri, setLatestUri] = useState(cachedUri);
  if (cachedUri && cachedUri !== latestUri) setLatestUri(cachedUri);

  const requestImage = useEffectEvent(() => {
    if (cacheKey === null || cachedUri) return undefined;
    return scheduleFrameTask(() => setLatestUri(uriCache.getOrCreate(cacheKey, renderImage)));
  });
  useEffect(() => requestImage(), [cacheKey]);

  return latestUri;
}
