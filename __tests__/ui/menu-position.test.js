import { getMenuPosition, MENU_WIDTH_PX } from '../../src/ui/menu-position.js';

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
    left: 20,
    top: 144,
    maxHeight: 618,
  });
});

test('opens above an anchor in the bottom half, up to the safe area', () => {
  expect(getPositionAt(20, 700)).toEqual({
    left: 20,
    bottom: 104,
    maxHeight: 638,
  });
});

test('aligns with the right edge of an anchor in the right half', () => {
  expect(getPositionAt(340, 100).left + MENU_WIDTH_PX).toBe(380);
});

test('stays inside a window that is too narrow for the preferred alignment', () => {
  expect(getPositionAt(170, 100).left + MENU_WIDTH_PX).toBe(392);
});
