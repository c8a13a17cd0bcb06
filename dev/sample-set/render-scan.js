import initializeCanvasKit from 'canvaskit-wasm';
import { getFontBytes } from '../../src/markups/fonts/font.js';
import { getSvgPath, SHEET_SIZE_PT } from './sheet.js';

const PIXELS_PER_POINT = 2;
const PAPER_GRAY = 0.95;
const INK_GRAY = 0.15;

function createRenderers(skia, canvas) {
  const paint = new skia.Paint();
  paint.setAntiAlias(true);
  const createFont = weight =>
    new skia.Font(
      skia.Typeface.MakeTypefaceFromData(getFontBytes(weight).slice().buffer),
    );
  const fonts = { regular: createFont('regular'), bold: createFont('bold') };

  function configurePaint({ gray = 0, width, dashPattern }) {
    const level = INK_GRAY + gray * (PAPER_GRAY - INK_GRAY);
    paint.setColor(skia.Color4f(level, level, level * 0.97));
    paint.setStyle(width ? skia.PaintStyle.Stroke : skia.PaintStyle.Fill);
    paint.setStrokeWidth(width ?? 0);
    paint.setPathEffect(
      dashPattern ? skia.PathEffect.MakeDash(dashPattern) : null,
    );
    return paint;
  }

  canvas.drawPaint(configurePaint({ gray: 1 }));
  return {
    path(shape) {
      const path = skia.Path.MakeFromSVGString(getSvgPath(shape));
      if (shape.fillGray !== undefined) {
        canvas.drawPath(path, configurePaint({ gray: shape.fillGray }));
      }
      canvas.drawPath(path, configurePaint(shape));
    },
    circle: ({ center: [x, y], radius, width }) =>
      canvas.drawCircle(x, -y, radius, configurePaint({ width })),
    text({ text, origin: [x, y], size, weight, angleDegrees, isCentered }) {
      const font = fonts[weight];
      font.setSize(size);
      font.setLinearMetrics(true);
      font.setSubpixel(true);
      const width = font
        .getGlyphWidths(font.getGlyphIDs(text))
        .reduce((sum, glyphWidth) => sum + glyphWidth, 0);
      const left = isCentered ? x - width / 2 : x;
      canvas.save();
      canvas.rotate(-angleDegrees, x, -y);
      canvas.drawText(text, left, -y, configurePaint({}), font);
      canvas.restore();
    },
  };
}

/** Returns `sheet` as PNG bytes with the grey paper and soft ink of a scan. */
export async function renderScan(sheet) {
  const skia = await initializeCanvasKit();
  const [width, height] = SHEET_SIZE_PT.map(size => size * PIXELS_PER_POINT);
  const surface = skia.MakeSurface(width, height);
  const canvas = surface.getCanvas();
  canvas.translate(0, height);
  canvas.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
  const renderers = createRenderers(skia, canvas);
  for (const shape of sheet.shapes) renderers[shape.type](shape);
  return surface.makeImageSnapshot().encodeToBytes();
}
