import {
  applyTypedLength,
  getNextLabel,
  removeReading,
} from '../../../src/editor/panels/inspector/reading-rules.js';
import { createMarkup } from '../../../src/markups/markup.js';

const createReading = label => ({
  id: label,
  label,
  lengthMm: 900,
  source: 'typed',
  createdAt: 1,
});

function createDimension({ labels = [], end = [100, 0], rotation = 0 } = {}) {
  return createMarkup('dimension', {
    page: { pageIndex: 0, rotation },
    geometry: { points: [[0, 0], end] },
    readings: labels.map(createReading),
  });
}

describe('getNextLabel', () => {
  test('starts a width at the bottom', () => {
    expect(getNextLabel(createDimension())).toBe('Bottom');
  });

  test('starts a height at the left', () => {
    expect(getNextLabel(createDimension({ end: [0, 100] }))).toBe('Left');
  });

  test('follows the displayed direction on a rotated page', () => {
    expect(getNextLabel(createDimension({ rotation: 90 }))).toBe('Left');
  });

  test('moves on from the current position', () => {
    expect(getNextLabel(createDimension(), 'Middle')).toBe('Top');
  });

  test('skips a position that has a reading', () => {
    expect(getNextLabel(createDimension({ labels: ['Top'] }), 'Middle')).toBe(
      'Bottom',
    );
  });

  test('numbers the readings after the three positions', () => {
    const dimension = createDimension({
      labels: ['Bottom', 'Middle', 'Top', 'Reading 4'],
    });

    expect(getNextLabel(dimension, 'Top')).toBe('Reading 5');
  });
});

describe('applyTypedLength', () => {
  const newTarget = { id: 'new', label: 'Top' };

  test('keeps one reading while its digits are typed', () => {
    const dimension = createDimension();

    applyTypedLength(dimension, newTarget, 25.4, 5);
    applyTypedLength(dimension, newTarget, 254, 6);

    expect(dimension.readings).toEqual([
      { id: 'new', label: 'Top', lengthMm: 254, source: 'typed', createdAt: 6 },
    ]);
  });

  test('removes a new reading when its text is erased', () => {
    const dimension = createDimension();
    applyTypedLength(dimension, newTarget, 25.4, 5);

    applyTypedLength(dimension, newTarget, undefined, 6);

    expect(dimension.readings).toEqual([]);
  });

  test('restores a retyped reading when its text is erased', () => {
    const dimension = createDimension({ labels: ['Top'] });
    const target = {
      id: 'Top',
      label: 'Top',
      originalReading: createReading('Top'),
    };
    applyTypedLength(dimension, target, 25.4, 5);

    applyTypedLength(dimension, target, undefined, 6);

    expect(dimension.readings).toEqual([createReading('Top')]);
  });
});

test('removing the chosen reading lets the smallest govern again', () => {
  const dimension = {
    ...createDimension({ labels: ['Top', 'Bottom'] }),
    governingReadingId: 'Top',
  };

  removeReading(dimension, 'Top');

  expect(dimension.governingReadingId).toBeNull();
});
