import {
  Circle,
  Group,
  Image,
  Picture,
  Shadow,
} from '@shopify/react-native-skia';
import { getPageTransform } from '../geometry/page-transform.js';
import { expandRect } from '../geometry/rect.js';
import { colors } from '../ui/theme.js';
import { CursorMark } from './CursorMark.js';
import { LOUPE_RADIUS_PX } from './loupe-layout.js';
import {
  recordDisplayList,
  toSkiaMatrix,
  toSkiaRect,
} from './skia-renderer.js';
import { getDisplayRect } from './viewport.js';

const CURSOR_SCALE = 1.3;

function SheetImage({ page, image, rect }) {
  return (
    <Group matrix={toSkiaMatrix(getPageTransform(page).displayToUser)}>
      <Image
        image={image}
        fit="fill"
        rect={toSkiaRect(getDisplayRect(page, rect))}
      />
    </Group>
  );
}

/** Magnifies the sheet around `cursor`. `children` are the markups, in user space. */
export function Loupe({
  cursor,
  layout,
  page,
  lineworkItems,
  sheetImage,
  children,
}) {
  const { center, rect, userToScreen } = layout;
  const circle = { cx: center[0], cy: center[1], r: LOUPE_RADIUS_PX };
  const clip = {
    rect: toSkiaRect(expandRect([...center, ...center], LOUPE_RADIUS_PX)),
    rx: LOUPE_RADIUS_PX,
    ry: LOUPE_RADIUS_PX,
  };
  return (
    <>
      <Circle {...circle} color={colors.surface}>
        <Shadow dx={0} dy={6} blur={9} color={colors.scrim} />
      </Circle>
      <Group clip={clip}>
        <Group matrix={toSkiaMatrix(userToScreen)}>
          {sheetImage && <SheetImage page={page} {...sheetImage} />}
          <Picture picture={recordDisplayList(lineworkItems, rect)} />
          {children}
        </Group>
        <CursorMark
          cursor={cursor}
          userToScreen={userToScreen}
          scale={CURSOR_SCALE}
        />
      </Group>
      <Circle
        {...circle}
        color={colors.textDisabled}
        style="stroke"
        strokeWidth={1}
      />
    </>
  );
}
