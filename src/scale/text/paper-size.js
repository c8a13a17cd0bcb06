import { getRectHeight, getRectWidth } from '../../geometry/rect.js';
import { MM_PER_INCH, MM_PER_POINT } from '../../units/constants.js';

const ISO_SIZES_MM = {
  A0: [841, 1189],
  A1: [594, 841],
  A2: [420, 594],
  A3: [297, 420],
  A4: [210, 297],
};
const INCH_SIZES = {
  ANSIA: '8.5X11',
  ANSIB: '11X17',
  ANSIC: '17X22',
  ANSID: '22X34',
  ANSIE: '34X44',
  ARCHA: '9X12',
  ARCHB: '12X18',
  ARCHC: '18X24',
  ARCHD: '24X36',
  ARCHE: '36X48',
  ARCHE1: '30X42',
};
const SAME_PAPER_TOLERANCE = 0.02;

const sortSides = sides => [...sides].sort((a, b) => a - b);

function getPaperSidesMm(paperSize) {
  return (
    ISO_SIZES_MM[paperSize] ??
    sortSides(
      (INCH_SIZES[paperSize] ?? paperSize)
        .split('X')
        .map(inches => inches * MM_PER_INCH),
    )
  );
}

/** Returns the factor that fits `paperSize` (such as "A1" or "11X17") onto `page`: exactly 1 if the page is that paper. */
export function getPaperFactor(paperSize, { mediaBox, userUnit }) {
  const paperSides = getPaperSidesMm(paperSize);
  const pageSides = sortSides([
    getRectWidth(mediaBox),
    getRectHeight(mediaBox),
  ]);
  const [shortFactor, longFactor] = pageSides.map(
    (side, index) => (side * userUnit * MM_PER_POINT) / paperSides[index],
  );
  const factor = Math.min(shortFactor, longFactor);
  return Math.abs(factor - 1) > SAME_PAPER_TOLERANCE ? factor : 1;
}
