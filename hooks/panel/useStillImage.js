import { useEffect, useEffectEvent, useState } from 'react';
import { createLruCache } from '../../libs/marquee/lruCache';
import { scheduleFrameTask } from './frameQueue';

const MAX_CACHED_IMAGE_COUNT = 120;

const uriCache = createLruCache(MAX_CACHED_IMAGE_COUNT);

/**
 * Returns the URI that `renderImage` gives for `cacheKey`. A picture that is not cached is rendered
 * in a later display frame, and never if its view unmounts first, as in a fast scroll. Until then
 * the result is the previous picture, or null. A null `cacheKey` renders nothing.
 */
export default function useStillImage(cacheKey, renderImage) {
  const [latestUri, setLatestUri] = useState(null);
  const loadImage = useEffectEvent(() => setLatestUri(uriCache.getOrCreate(cacheKey, renderImage)));

  useEffect(() => {
    if (cacheKey === null) return undefined;
    return scheduleFrameTask(() => loadImage());
  }, [cacheKey]);

  return uriCache.get(cacheKey) ?? latestUri;
}
