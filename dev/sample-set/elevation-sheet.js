import { getRectCorners } from '../../src/geometry/rect.js';
import {
  drawAlcove,
  drawDoorBase,
  drawDrawerBase,
  drawFaucet,
  drawWallCabinet,
} from './cabinets.js';
import { createSheet, drawTitleBlock, drawViewTitle } from './sheet.js';
import { createView, FINE_LINE, HEAVY_LINE, THIN_LINE } from './view.js';

const PANEL_STYLE = { ...THIN_LINE, fillGray: 0.9 };

function drawElevation(sheet) {
  const view = createView(sheet, { origin: [126, 234], ratio: 16 });
  const stations = [3, 27, 63, 93, 123];
  drawAlcove(view, 126);
  stations.slice(1).forEach((right, index) => {
    const drawBase = index === 0 ? drawDrawerBase : drawDoorBase;
    drawBase(view, stations[index], right);
    drawWallCabinet(view, stations[index], right);
  });
  drawFaucet(view, 45);
  view.drawLeader('PL-1 DOORS, 3 MM PVC EDGE', [52, 79], [58, 91]);
  view.drawLeader('SS-1 TOP AND BACKSPLASH', [74, 38], [80, 47]);
  // The last cabinet is drawn 30" wide and labelled 30 1/2": a drafter's override.
  view.drawHorizontalChain(stations, {
    from: 0,
    at: -7,
    texts: { 3: `2'-6 1/2"` },
  });
  view.drawHorizontalChain([0, 126], {
    from: 0,
    at: -13,
    texts: { 0: `10'-6" VIF` },
  });
  view.drawVerticalChain([0, 36, 54, 84], { from: -4, at: -10 });
  view.drawVerticalChain([0, 84], {
    from: -4,
    at: -15,
    texts: { 0: `7'-0" AFF` },
  });
  drawViewTitle(sheet, [108, 120], {
    number: '1',
    title: 'ELEVATION, BREAK ROOM 104',
    scale: `3/4" = 1'-0"`,
  });
}

function drawBaseSection(sheet) {
  const view = createView(sheet, { origin: [810, 186], ratio: 12 });
  view.drawHatchedRect([25, 0, 28, 44]);
  view.drawHatchedRect([0, 34.5, 25, 36]);
  view.drawLine([-2, 0], [30, 0], HEAVY_LINE);
  for (const rect of [
    [24.25, 36, 25, 40],
    [1, 28.125, 1.75, 34.375],
    [1, 4, 1.75, 27.875],
    [1.75, 4, 24.25, 4.75],
    [24.25, 4, 25, 34.5],
    [1.75, 27.5, 6, 28.25],
    [3, 16, 24.25, 16.75],
    [4, 0, 4.75, 4],
  ]) {
    view.drawRect(rect, PANEL_STYLE);
  }
  view.drawRect([1.75, 29, 22.75, 33.5], FINE_LINE);
  view.drawLabel('DRAWER BOX', [12.5, 30.75]);
  view.drawLabel('ADJ. SHELF', [13, 18]);
  view.drawHorizontalChain([0, 25], { from: 36, at: 47 });
  view.drawHorizontalChain([4, 25], { from: 0, at: -4 });
  view.drawVerticalChain([0, 4, 28, 36], { from: 0, at: -4 });
  drawViewTitle(sheet, [792, 120], {
    number: '2',
    title: 'SECTION AT BASE',
    scale: `1" = 1'-0"`,
  });
}

function drawWallSection(sheet) {
  const view = createView(sheet, { origin: [1080, 228], ratio: 12 });
  view.drawHatchedRect([13, -7, 16, 37]);
  for (const rect of [
    [0, 0, 0.75, 30],
    [0.75, 0, 12.25, 0.75],
    [0.75, 29.25, 12.25, 30],
    [12.25, 0, 13, 30],
    [1.5, 10, 12.25, 10.75],
    [1.5, 19.5, 12.25, 20.25],
  ]) {
    view.drawRect(rect, PANEL_STYLE);
  }
  view.drawLabel('ADJ. SHELF', [6.5, 12]);
  view.drawHorizontalChain([0, 13], { from: 30, at: 40 });
  view.drawVerticalChain([0, 30], { from: 0, at: -4 });
  drawViewTitle(sheet, [1020, 120], {
    number: '3',
    title: 'SECTION AT WALL',
    scale: `1" = 1'-0"`,
  });
}

function drawDrawerIsometric(sheet) {
  const view = createView(sheet, { origin: [930, 588], ratio: 14 });
  const projectPoint = ([x, y, z]) => [(x - y) * 0.92, (x + y) * 0.4 + z];
  const drawFace = (corners, fillGray) =>
    view.drawPath(corners.map(projectPoint), {
      ...THIN_LINE,
      isClosed: true,
      fillGray,
    });
  const drawSide = ([x1, y1, x2, y2], top, fillGray) =>
    drawFace(
      [
        [x1, y1, 0],
        [x2, y2, 0],
        [x2, y2, top],
        [x1, y1, top],
      ],
      fillGray,
    );
  // Back to front, so that nearer panels cover farther ones.
  for (const [minX, minY, maxX, maxY, top] of [
    [0, 0, 22, 20, 0.5],
    [21.25, 0, 22, 20, 6],
    [0, 19.25, 21.25, 20, 6],
    [0, 0, 21.25, 0.75, 6],
    [-1, -1, 0, 21, 7.5],
  ]) {
    drawSide([minX, minY, maxX, minY], top, 0.88);
    drawSide([minX, minY, minX, maxY], top, 0.8);
    const corners = getRectCorners([minX, minY, maxX, maxY]);
    drawFace(
      corners.map(corner => [...corner, top]),
      0.94,
    );
  }
  view.drawLeader('MAPLE SIDES, DOVETAILED', [12, 17], [19, 24]);
  view.drawLeader('UNDERMOUNT SLIDES', [13, 5.2], [21, 2]);
  drawViewTitle(sheet, [792, 546], {
    number: '4',
    title: 'DRAWER BOX, TYPICAL',
    scale: 'NTS',
  });
}

export function createElevationSheet() {
  const sheet = createSheet();
  drawTitleBlock(sheet, { title: 'BREAK ROOM CASEWORK', number: 'MW-201' });
  drawElevation(sheet);
  drawBaseSection(sheet);
  drawWallSection(sheet);
  drawDrawerIsometric(sheet);
  return sheet;
}
