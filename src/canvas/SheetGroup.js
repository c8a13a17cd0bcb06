import { Group } from '@shopify/react-native-skia';
import { getPageTransform } from '../geometry/page-transform.js';
import { toSkiaMatrix } from './skia-renderer.js';
import { useViewportTransform } from './worklets/viewport-hooks.js';

/** A Skia group whose children are in the user space of `page` and follow the live viewport. */
export function SheetGroup({ page, liveViewport, children }) {
  const transform = useViewportTransform(liveViewport);
  return (
    <Group transform={transform}>
      <Group matrix={toSkiaMatrix(getPageTransform(page).userToDisplay)}>
        {children}
      </Group>
    </Group>
  );
}
