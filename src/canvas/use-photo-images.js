import { FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
import { useEffect, useRef, useState } from 'react';
import { createTaskQueue } from '../core/task-queue.js';
import { decodeImage, toSkiaRect } from './skia-renderer.js';

// A decoded camera photo takes about 50 MB, and a sheet can hold dozens.
const MAX_IMAGE_SIDE_PX = 2048;

function downscaleImage(image) {
  const factor = MAX_IMAGE_SIDE_PX / Math.max(image.width(), image.height());
  if (factor >= 1) {
    return image;
  }
  const width = Math.ceil(image.width() * factor);
  const height = Math.ceil(image.height() * factor);
  const surface = Skia.Surface.Make(width, height);
  surface
    .getCanvas()
    .drawImageRectOptions(
      image,
      toSkiaRect([0, 0, image.width(), image.height()]),
      toSkiaRect([0, 0, width, height]),
      FilterMode.Linear,
      MipmapMode.Linear,
    );
  const downscaledImage = surface.makeImageSnapshot();
  surface.dispose();
  image.dispose();
  return downscaledImage;
}

/** Returns the decoded images of the photos among `markups`, by image id, as they load. */
export function usePhotoImages(session, markups) {
  const [imagesById, setImagesById] = useState({});
  const [enqueueTask] = useState(createTaskQueue);
  const requestedIds = useRef(new Set());

  useEffect(() => {
    async function loadImage(imageId) {
      const image = downscaleImage(
        decodeImage(await session.loadImage(imageId)),
      );
      setImagesById(images => ({ ...images, [imageId]: image }));
    }

    for (const { image } of markups) {
      if (image && !requestedIds.current.has(image.id)) {
        requestedIds.current.add(image.id);
        enqueueTask(() => loadImage(image.id)).catch(error =>
          console.warn(`image ${image.id} failed to load`, error),
        );
      }
    }
  }, [session, markups, enqueueTask]);

  return imagesById;
}
