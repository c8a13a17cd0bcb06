import {
  createSheet,
  drawNotes,
  drawTitleBlock,
  drawViewTitle,
} from './sheet.js';
import {
  createView,
  FINE_LINE,
  HEAVY_LINE,
  HIDDEN_LINE,
  THIN_LINE,
} from './view.js';

const RATIO = 20;
const COUNTERTOP_STYLE = { fillGray: 0.9 };
const [DESK_WIDTH, HIGH_COUNTER_WIDTH] = [3660, 2700];

function createTitledView(sheet, { origin, titleY, ...title }) {
  drawViewTitle(sheet, [origin[0] - 18, titleY], {
    ...title,
    scale: `1:${RATIO}`,
  });
  return createView(sheet, { origin, ratio: RATIO, unit: 'mm' });
}

function drawPlan(view) {
  view.drawRect([0, 0, DESK_WIDTH, 760]);
  view.drawRect([0, 0, HIGH_COUNTER_WIDTH, 300], COUNTERTOP_STYLE);
  for (const x of [60, 2190])
    view.drawRect([x, 320, x + 450, 740], HIDDEN_LINE);
  for (const x of [900, 1800]) view.drawCircle([x, 420], 40);
  view.drawLeader('CABLE GROMMET', [930, 448], [1060, 600]);
  view.drawHorizontalChain([0, 900, 1800, DESK_WIDTH], { from: 760, at: 940 });
  view.drawVerticalChain([0, 300, 760], { from: 0, at: -200 });
}

function drawElevation(view) {
  view.drawLine([-100, 0], [DESK_WIDTH + 100, 0], HEAVY_LINE);
  view.drawRect([50, 0, HIGH_COUNTER_WIDTH - 50, 100], THIN_LINE);
  view.drawRect([0, 100, HIGH_COUNTER_WIDTH, 1060]);
  for (let x = 75; x < HIGH_COUNTER_WIDTH; x += 75) {
    view.drawLine([x, 100], [x, 1060], FINE_LINE);
  }
  view.drawRect([0, 1060, HIGH_COUNTER_WIDTH, 1100], COUNTERTOP_STYLE);
  view.drawRect([HIGH_COUNTER_WIDTH, 720, DESK_WIDTH, 760], COUNTERTOP_STYLE);
  view.drawRect([DESK_WIDTH - 40, 0, DESK_WIDTH, 720], COUNTERTOP_STYLE);
  view.drawLabel('OPEN KNEE SPACE', [3160, 340]);
  view.drawLeader('WD-1 SLATS', [1540, 900], [1740, 1280]);
  view.drawLeader('SS-1 ACCESSIBLE TOP', [2860, 760], [2980, 1000]);
  view.drawHorizontalChain([0, HIGH_COUNTER_WIDTH, DESK_WIDTH], {
    from: 0,
    at: -200,
  });
  view.drawHorizontalChain([0, DESK_WIDTH], { from: 0, at: -380 });
  view.drawVerticalChain([0, 1100], { from: 0, at: -200 });
  view.drawVerticalChain([0, 760], { from: DESK_WIDTH, at: DESK_WIDTH + 240 });
}

function drawSection(view) {
  view.drawLine([-100, 0], [860, 0], HEAVY_LINE);
  view.drawRect([70, 0, 140, 100], THIN_LINE);
  view.drawHatchedRect([20, 100, 140, 1060]);
  view.drawRect([0, 1060, 300, 1100], COUNTERTOP_STYLE);
  view.drawRect([140, 720, 760, 760], COUNTERTOP_STYLE);
  for (const [bottom, top] of [
    [0, 380],
    [380, 550],
    [550, 720],
  ]) {
    view.drawRect([320, bottom, 740, top], THIN_LINE);
  }
  view.drawHorizontalChain([0, 300, 760], { from: 1100, at: 1280 });
  view.drawVerticalChain([0, 760, 1100], { from: 760, at: 1000 });
}

export function createMetricSheet() {
  const sheet = createSheet();
  drawTitleBlock(sheet, { title: 'RECEPTION DESK', number: 'MW-301' });
  [
    [drawPlan, 'PLAN, RECEPTION DESK', [144, 570], 528],
    [drawElevation, 'FRONT ELEVATION', [144, 234], 126],
    [drawSection, 'SECTION AT PEDESTAL', [882, 234], 126],
  ].forEach(([drawView, title, origin, titleY], index) =>
    drawView(
      createTitledView(sheet, {
        number: `${index + 1}`,
        title,
        origin,
        titleY,
      }),
    ),
  );
  drawNotes(sheet, [864, 690], 'NOTES', [
    'A.  DIMENSIONS ON THIS SHEET ARE IN MILLIMETRES.',
    'B.  THE DESK SHIPS IN TWO PARTS AND IS JOINED ON SITE.',
    'C.  POWER AND DATA RUN INSIDE THE FRONT WALL.',
  ]);
  return sheet;
}
