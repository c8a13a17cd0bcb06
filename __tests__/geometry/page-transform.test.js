import { transformPoint } from '../../src/geometry/matrix.js';
import { getPageTransform } from '../../src/geometry/page-transform.js';

const cropBox = [100, 200, 500, 400];

test.each([
  [0, [10, 180]],
  [90, [20, 10]],
  [180, [390, 20]],
  [270, [180, 390]],
])(
  'maps a point near the CropBox origin at rotation %i',
  (rotation, expectedPoint) => {
    const { userToDisplay } = getPageTransform({ cropBox, rotation });

    expect(transformPoint(userToDisplay, [110, 220])).toEqual(expectedPoint);
  },
);

test('swaps width and height on a page rotated by 90 degrees', () => {
  expect(getPageTransform({ cropBox, rotation: 90 })).toMatchObject({
    width: 200,
    height: 400,
  });
});

test('maps a display point back to user space', () => {
  const { displayToUser } = getPageTransform({ cropBox, rotation: 270 });

  expect(transformPoint(displayToUser, [180, 390])).toEqual([110, 220]);
});
