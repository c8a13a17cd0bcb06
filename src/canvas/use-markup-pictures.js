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

/** Keeps one picture per markup. Markups are immutable, so an edit is a new key. */
function createPictureCache(context) {
  const recordings = new WeakMap();

  /** Records missing pictures for one time slice. Returns whether every markup has one. */
  function recordSlice(markups, imagesById) {
    const slicer = createTimeSlicer();
    for (const markup of markups) {
      const recording = recordings.get(markup);
      if (recording ? recording.isImageMissing : !slicer.isSliceExpired()) {
        recordings.set(markup, recordMarkup(markup, context, imagesById));
      }
    }
    return markups.every(markup => recordings.has(markup));
  }

  function combinePictures(markups, isMultiplied) {
    const group = markups
      .map(markup => recordings.get(markup))
      .filter(recording => recording?.isMultiplied === isMultiplied);
    return group.length === 0
      ? null
      : recordPicture(context.page.cropBox, canvas =>
          group.forEach(({ picture }) => canvas.drawPicture(picture)),
        );
  }

  return {
    recordSlice,
    getPictures: markups => ({
      normalPicture: combinePictures(markups, false),
      multipliedPicture: combinePictures(markups, true),
    }),
  };
}

/**
 * Returns `{ normalPicture, multipliedPicture }` of `markups`; either can be null. An edit is recorded
 * in the same render. What does not fit in one time slice is recorded in the background and shown after.
 */
export function useMarkupPictures({ markups, context, imagesById }) {
  const cache = useMemo(() => createPictureCache(context), [context]);
  const firstSlice = useMemo(
    () => ({
      isComplete: cache.recordSlice(markups, imagesById),
      pictures: cache.getPictures(markups),
    }),
    [cache, markups, imagesById],
  );
  const [completion, setCompletion] = useState(null);

  useEffect(() => {
    let timer;
    function recordNextSlice() {
      if (cache.recordSlice(markups, imagesById)) {
        setCompletion({ firstSlice, pictures: cache.getPictures(markups) });
      } else {
        timer = setTimeout(recordNextSlice, 0);
      }
    }
    if (!firstSlice.isComplete) {
      timer = setTimeout(recordNextSlice, 0);
    }
    return () => clearTimeout(timer);
  }, [cache, markups, imagesById, firstSlice]);

  return completion?.firstSlice === firstSlice
    ? completion.pictures
    : firstSlice.pictures;
}
