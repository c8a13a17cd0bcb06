import { EMPTY_BUFFERS, reduceBuffers } from '../../src/canvas/pdf-buffers.js';

const [first, second, third] = ['1.pdf', '2.pdf', '3.pdf'].map(path => ({
  path,
}));
const SHOW_FIRST = [
  ['request', first],
  ['load', first],
];

const applyActions = (...actions) =>
  actions.reduce(
    (buffers, [type, source]) => reduceBuffers(buffers, { type, source }),
    EMPTY_BUFFERS,
  );

test('keeps the previous view while the next one renders', () => {
  expect(applyActions(...SHOW_FIRST, ['request', second])).toMatchObject({
    shown: first,
    rendering: second,
  });
});

test('renders one view at a time and skips those that were superseded', () => {
  const buffers = applyActions(
    ['request', first],
    ['request', second],
    ['request', third],
    ['load', first],
  );

  expect(buffers).toMatchObject({ shown: first, rendering: third });
});

test('does not render the path that it already shows', () => {
  expect(
    applyActions(...SHOW_FIRST, ['request', { ...first }]).rendering,
  ).toBeNull();
});

test('shows nothing stale after a failed render', () => {
  expect(
    applyActions(...SHOW_FIRST, ['request', second], ['error', second]),
  ).toEqual(EMPTY_BUFFERS);
});
