import { PNG } from 'pngjs';
import { waitUntil } from '../../dev/backend/wait-until.js';
import { expandRect, getBoundingRect } from '../../src/geometry/rect.js';

export const isBlackPixel = ([red, green, blue]) =>
  Math.max(red, green, blue) < 60;

export const isRedPixel = ([red, green, blue]) =>
  red > 150 && Math.max(green, blue) < 100;

export const isYellowPixel = ([red, green, blue]) =>
  Math.min(red, green) > blue + 30;

/**
 * Waits until a pixel within `radiusPx` of the window point `center` satisfies `isMatch`, and returns
 * the window rectangle around all that do.
 */
export function waitForPixels(page, center, radiusPx, isMatch) {
  const [x, y] = expandRect([...center, ...center], radiusPx).map(Math.round);
  const clip = { x, y, width: 2 * radiusPx, height: 2 * radiusPx };

  async function findPixelRect() {
    const { width, data } = PNG.sync.read(await page.screenshot({ clip }));
    const points = [];
    for (let index = 0; index < data.length / 4; index += 1) {
      if (isMatch(data.subarray(index * 4, index * 4 + 3))) {
        points.push([x + (index % width), y + Math.floor(index / width)]);
      }
    }
    return points.length > 0 ? getBoundingRect(points) : null;
  }

  return waitUntil(
    findPixelRect,
    `${isMatch.name} within ${radiusPx} px of ${center}`,
  );
}
