import { useEffect, useMemo, useState } from 'react';
import { createTimeSlicer } from '../core/time-slicer.js';
import { buildDisplayList, getMarkupBounds } from '../markups/markup.js';
import { recordDisplayList, recordPicture } from './skia-renderer.js';

function recordMarkup(markup, context, imagesById) {
  const items = buildDisplayList(markup, context);
  const bounds = getMarkupBounds(markup, context);
  return {
    picture: recordDisplayList(items, bounds, imagesById),
    isMultiplied: items.some(({ blendMode }) => blendMode === 'multiply'),
    isImageMissing: items.some(
      ({ imageId }) => imageId && !imagesById[imageId],
    ),
  };
}

/** Records for one time slice. Markups that were not reached are left out, and `isComplete` is false. */
function recordMarkups({ markups, context, imagesById, cache }) {
  const slicer = createTimeSlicer();
  const recordings = [];
  for (const markup of markups) {
    const needsRecording =
      cache.get(markup)?.isImageMissing ?? !slicer.isSliceExpired();
    if (needsRecording) {
      cache.set(markup, recordMarkup(markup, context, imagesById));
    }
    if (cache.has(markup)) {
      recordings.push(cache.get(markup));
    }
  }

  function combinePictures(isMultiplied) {
    const group = recordings.filter(item => item.isMultiplied === isMultiplied);
    return group.length === 0
      ? null
      : recordPicture(context.page.cropBox, canvas =>
          group.forEach(({ picture }) => canvas.drawPicture(picture)),
        );
  }

  return {
    normalPicture: combinePictures(false),
    multipliedPicture: combinePictures(true),
    isComplete: recordings.length === markups.length,
  };
}

/**
 * Returns `{ normalPicture, multipliedPicture }` of `markups`; either can be null. Each markup is
 * recorded once, and a sheet with thousands of them fills in over several frames.
 */
export function useMarkupPictures({ markups, context, imagesById }) {
  const [sliceCount, setSliceCount] = useState(0);
  const recorder = useMemo(
    () => ({ context, cache: new WeakMap() }),
    [context],
  );
  const pictures = useMemo(
    () => ({
      ...recordMarkups({ ...recorder, markups, imagesById }),
      sliceCount,
    }),
    [recorder, markups, imagesById, sliceCount],
  );

  useEffect(() => {
    if (pictures.isComplete) {
      return undefined;
    }
    const timer = setTimeout(() => setSliceCount(pictures.sliceCount + 1), 0);
    return () => clearTimeout(timer);
  }, [pictures]);

  return pictures;
}
