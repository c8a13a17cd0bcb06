import {
  getMenuPosition,
  MENU_WIDTH_PX,
} from '../../src/ui/overlays/menu-position.js';

const windowSize = { width: 400, height: 800 };
const insets = { top: 50, right: 0, bottom: 30, left: 0 };

const getPositionAt = (x, y) =>
  getMenuPosition({
    anchor: { x, y, width: 40, height: 40 },
    windowSize,
    insets,
  });

test('opens below an anchor in the top half, down to the safe area', () => {
  expect(getPositionAt(20, 100)).toEqual({
    left: 8,
    top: 144,
    maxHeight: 618,
  });
});

test('opens above an anchor in the bottom half, up to the safe area', () => {
  expect(getPositionAt(20, 700)).toEqual({
    left: 8,
    bottom: 104,
    maxHeight: 638,
  });
});

test('is centred on the anchor', () => {
  expect(getPositionAt(170, 100).left + MENU_WIDTH_PX / 2).toBe(190);
});

test('stays inside the window beside an anchor at its edge', () => {
  expect(getPositionAt(340, 100).left + MENU_WIDTH_PX).toBe(392);
});
