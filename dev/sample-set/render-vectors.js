import { degrees, grayscale } from '@cantoo/pdf-lib';
import { toRadians } from '../../src/geometry/angle.js';
import { offsetPoint } from '../../src/geometry/point.js';
import { getSvgPath } from './sheet.js';

const RENDERERS = {
  path: (page, shape) =>
    page.drawSvgPath(getSvgPath(shape), {
      x: 0,
      y: 0,
      borderWidth: shape.width,
      borderColor: grayscale(shape.gray),
      borderDashArray: shape.dashPattern,
      color:
        shape.fillGray === undefined ? undefined : grayscale(shape.fillGray),
    }),
  circle: (page, { center: [x, y], radius, width }) =>
    page.drawCircle({
      x,
      y,
      size: radius,
      borderWidth: width,
      borderColor: grayscale(0),
    }),
  text(page, { text, origin, size, weight, angleDegrees, isCentered }, fonts) {
    const font = fonts[weight];
    const angle = toRadians(angleDegrees);
    const shift = isCentered ? -font.widthOfTextAtSize(text, size) / 2 : 0;
    const [x, y] = offsetPoint(
      origin,
      [Math.cos(angle), Math.sin(angle)],
      shift,
    );
    page.drawText(text, { x, y, size, font, rotate: degrees(angleDegrees) });
  },
};

/** Draws `sheet` on a pdf-lib page. `fonts` maps a weight to an embedded font. */
export function renderVectors(sheet, page, fonts) {
  for (const shape of sheet.shapes) RENDERERS[shape.type](page, shape, fonts);
}
