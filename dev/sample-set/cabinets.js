// Cabinet parts in elevation, in inches above the floor.
import { FINE_LINE, HEAVY_LINE, HIDDEN_LINE, THIN_LINE } from './view.js';

const TOE_KICK_HEIGHT = 4;
const DRAWER_BOTTOM = 28;
const CABINET_TOP = 34.5;
const COUNTER_TOP = 36;

function drawDoorPair(view, [left, bottom, right, top], pullBottom) {
  const center = (left + right) / 2;
  for (const [hinge, pull] of [
    [left, center - 2],
    [right, center + 2],
  ]) {
    view.drawRect([hinge, bottom, center, top]);
    const swingPoints = [
      [center, top],
      [hinge, (bottom + top) / 2],
      [center, bottom],
    ];
    view.drawPath(swingPoints, HIDDEN_LINE);
    view.drawRect(
      [pull - 0.25, pullBottom, pull + 0.25, pullBottom + 4.5],
      THIN_LINE,
    );
  }
}

function drawDrawer(view, [left, bottom, right, top]) {
  const center = (left + right) / 2;
  view.drawRect([left, bottom, right, top]);
  view.drawRect([center - 2.25, top - 3.5, center + 2.25, top - 3], THIN_LINE);
}

export function drawWallCabinet(view, left, right) {
  drawDoorPair(view, [left, 54, right, 84], 56.5);
}

export function drawDoorBase(view, left, right) {
  drawDrawer(view, [left, DRAWER_BOTTOM, right, CABINET_TOP]);
  drawDoorPair(view, [left, TOE_KICK_HEIGHT, right, DRAWER_BOTTOM], 21.5);
}

export function drawDrawerBase(view, left, right) {
  drawDrawer(view, [left, DRAWER_BOTTOM, right, CABINET_TOP]);
  drawDrawer(view, [left, 16, right, DRAWER_BOTTOM]);
  drawDrawer(view, [left, TOE_KICK_HEIGHT, right, 16]);
}

/** Draws the floor, two walls `width` apart, and a counter with its backsplash between them. */
export function drawAlcove(view, width) {
  view.drawHatchedRect([-4, 0, 0, 96]);
  view.drawHatchedRect([width, 0, width + 4, 96]);
  view.drawLine([-7, 0], [width + 7, 0], HEAVY_LINE);
  view.drawRect([0, CABINET_TOP, width, COUNTER_TOP], { fillGray: 0.9 });
  view.drawLine([0, 40], [width, 40], FINE_LINE);
  for (const y of [TOE_KICK_HEIGHT, 54, 84]) view.drawLine([0, y], [width, y]);
}

export function drawFaucet(view, x) {
  view.drawLine([x, COUNTER_TOP], [x, 44.5], HEAVY_LINE);
  view.drawArc([x + 2.25, 44.5], [x, 44.5], -180, HEAVY_LINE);
  view.drawLine([x + 4.5, 44.5], [x + 4.5, 43], HEAVY_LINE);
}
