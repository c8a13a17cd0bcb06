// Draws display lists, whose items are described in docs/pdf-format.md.
import {
  FilterMode,
  FontHinting,
  MipmapMode,
  PaintStyle,
  PathVerb,
  Skia,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';
import { getRectHeight, getRectWidth, UNIT_SQUARE } from '../geometry/rect.js';
import { getFontBytes } from '../markups/fonts/font.js';
import { colors } from '../ui/theme.js';

const PATH_VERBS = {
  M: PathVerb.Move,
  L: PathVerb.Line,
  C: PathVerb.Cubic,
  Z: PathVerb.Close,
};
// Text is drawn at one size and scaled, so that each weight needs one font object.
const FONT_SIZE = 100;
// PDF's default, which the saved appearance streams use.
const MITER_LIMIT = 10;

const fontsByWeight = new Map();

export const toSkiaMatrix = ([a, b, c, d, e, f]) => [a, c, e, b, d, f, 0, 0, 1];

export const toSkiaRect = rect => ({
  x: rect[0],
  y: rect[1],
  width: getRectWidth(rect),
  height: getRectHeight(rect),
});

// On the device, fromBytes reads the whole ArrayBuffer and ignores a view's offset and length.
const toSkiaData = bytes => Skia.Data.fromBytes(new Uint8Array(bytes));

export function decodeImage(bytes) {
  const image = Skia.Image.MakeImageFromEncoded(toSkiaData(bytes));
  if (!image) {
    throw new Error(`${bytes.length} bytes are not a decodable image`);
  }
  return image;
}

function getFont(weight) {
  if (!fontsByWeight.has(weight)) {
    const data = toSkiaData(getFontBytes(weight));
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
    const font = Skia.Font(typeface, FONT_SIZE);
    font.setLinearMetrics(true);
    font.setSubpixel(true);
    font.setHinting(FontHinting.None);
    fontsByWeight.set(weight, font);
  }
  return fontsByWeight.get(weight);
}

function drawWithPaint({ color, opacity }, draw) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  paint.setAlphaf(opacity);
  draw(paint);
  paint.dispose();
}

function configureStroke(paint, { width, isRound, dash }) {
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeCap(isRound ? StrokeCap.Round : StrokeCap.Butt);
  paint.setStrokeJoin(isRound ? StrokeJoin.Round : StrokeJoin.Miter);
  paint.setStrokeMiter(MITER_LIMIT);
  if (dash) {
    paint.setPathEffect(Skia.PathEffect.MakeDash(dash, 0));
  }
}

function drawPath(canvas, { commands, fill, stroke }) {
  const path = Skia.Path.MakeFromCmds(
    commands.map(([verb, ...coordinates]) => [
      PATH_VERBS[verb],
      ...coordinates,
    ]),
  );
  if (fill) {
    drawWithPaint(fill, paint => canvas.drawPath(path, paint));
  }
  if (stroke) {
    drawWithPaint(stroke, paint => {
      configureStroke(paint, stroke);
      canvas.drawPath(path, paint);
    });
  }
  path.dispose();
}

function drawText(canvas, item) {
  const scale = item.fontSize / FONT_SIZE;
  canvas.save();
  canvas.concat(toSkiaMatrix(item.matrix));
  canvas.scale(scale, -scale);
  drawWithPaint(item, paint =>
    canvas.drawText(item.text, 0, 0, paint, getFont(item.weight)),
  );
  canvas.restore();
}

function drawImage(canvas, item, imagesById) {
  const image = imagesById[item.imageId];
  canvas.save();
  canvas.concat(toSkiaMatrix(item.matrix));
  drawWithPaint({ color: colors.canvas, opacity: item.opacity }, paint => {
    if (!image) {
      canvas.drawRect(toSkiaRect(UNIT_SQUARE), paint);
      return;
    }
    canvas.concat(
      toSkiaMatrix([1 / image.width(), 0, 0, -1 / image.height(), 0, 1]),
    );
    canvas.drawImageOptions(
      image,
      0,
      0,
      FilterMode.Linear,
      MipmapMode.Linear,
      paint,
    );
  });
  canvas.restore();
}

const ITEM_RENDERERS = { path: drawPath, text: drawText, image: drawImage };

/** Skia skips the picture wherever `bounds` is off screen. */
export function recordPicture(bounds, draw) {
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording(toSkiaRect(bounds)));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** Returns a picture of `items`. An image that is not in `imagesById` yet is a grey box. */
export function recordDisplayList(items, bounds, imagesById = {}) {
  return recordPicture(bounds, canvas => {
    for (const item of items) {
      ITEM_RENDERERS[item.type](canvas, item, imagesById);
    }
  });
}
