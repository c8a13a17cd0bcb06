import {
  drawAlcove,
  drawDoorBase,
  drawDrawerBase,
  drawFaucet,
  drawWallCabinet,
} from './cabinets.js';
import {
  createSheet,
  drawNotes,
  drawTitleBlock,
  drawViewTitle,
} from './sheet.js';
import { createView } from './view.js';

export function createScannedSheet() {
  const sheet = createSheet();
  drawTitleBlock(sheet, {
    title: 'EXAM ROOM SINK UNIT',
    number: 'MW-401',
    status: 'RECORD COPY',
  });
  const view = createView(sheet, { origin: [270, 252], ratio: 16 });
  drawAlcove(view, 72);
  drawDrawerBase(view, 0, 18);
  drawDoorBase(view, 18, 72);
  drawWallCabinet(view, 0, 36);
  drawWallCabinet(view, 36, 72);
  drawFaucet(view, 45);
  view.drawHorizontalChain([0, 18, 72], { from: 0, at: -7 });
  view.drawHorizontalChain([0, 72], { from: 0, at: -14 });
  view.drawVerticalChain([0, 36, 54, 84], { from: -4, at: -12 });
  drawViewTitle(sheet, [252, 132], {
    number: '1',
    title: 'ELEVATION, EXAM 102 AND 103',
    scale: `3/4" = 1'-0"`,
  });
  drawNotes(sheet, [780, 660], 'NOTES', [
    'A.  MATCH THE EXISTING UNITS ON LEVEL 2.',
    'B.  LOCKS ON ALL DOORS AND DRAWERS, KEYED ALIKE.',
    'C.  SEAL THE BACKSPLASH TO THE WALL.',
  ]);
  return sheet;
}
