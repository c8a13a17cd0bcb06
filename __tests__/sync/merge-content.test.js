import fc from 'fast-check';
import { createDocumentStore } from '../../src/documents/store/document-store.js';
import { createSyncState } from '../../src/documents/store/sync-state.js';
import { mergeContent } from '../../src/sync/merge-content.js';

const PEN = { kind: 'pen', pageIndex: 0, text: '' };
const DIMENSION = { kind: 'dimension', pageIndex: 0, readings: [] };

/** Returns one document store per entry of `userIds`, on a shared clock. */
function createDevices(userIds = ['field-lead', 'field-lead']) {
  let time = 0;
  let idCount = 0;
  return userIds.map(userId => {
    const document = createDocumentStore({
      user: { id: userId },
      createId: () => `markup-${++idCount}`,
      getTime: () => (time += 10),
    });
    document.loadContent({ syncState: createSyncState() });
    const listMarkups = () => document.getContent().markups;
    return {
      ...document,
      listMarkups,
      listIds: () =>
        listMarkups()
          .map(({ id }) => id)
          .sort(),
      setText: (id, text) =>
        document.updateMarkup(id, markup => ({ ...markup, text })),
      mergeFrom: source =>
        document.replaceContent(
          mergeContent({
            local: document.getContent(),
            remote: source.getContent(),
            userId,
          }),
        ),
    };
  });
}

function createDevicesWithMarkup() {
  const [tablet, phone] = createDevices();
  const { id } = tablet.addMarkup(PEN);
  phone.mergeFrom(tablet);
  return { tablet, phone, id };
}

describe('markups', () => {
  test('keeps what each device added', () => {
    const [tablet, phone] = createDevices();
    tablet.addMarkup(PEN);
    phone.addMarkup(PEN);

    tablet.mergeFrom(phone);

    expect(tablet.listIds()).toEqual(['markup-1', 'markup-2']);
  });

  test.each(['tablet', 'phone'])(
    'keeps a deletion made on the %s',
    deviceName => {
      const { id, ...devices } = createDevicesWithMarkup();
      devices[deviceName].deleteMarkup(id);

      devices.tablet.mergeFrom(devices.phone);

      expect(devices.tablet.listIds()).toEqual([]);
    },
  );

  test.each([
    ['tablet', 'phone'],
    ['phone', 'tablet'],
  ])(
    'replaces an edit on the %s by a later one on the %s',
    (firstName, secondName) => {
      const { id, ...devices } = createDevicesWithMarkup();
      devices[firstName].setText(id, 'earlier');
      devices[secondName].setText(id, 'later');

      devices.tablet.mergeFrom(devices.phone);

      expect(devices.tablet.listMarkups()).toMatchObject([{ text: 'later' }]);
    },
  );

  test('keeps a markup that was edited after the other device deleted it', () => {
    const { tablet, phone, id } = createDevicesWithMarkup();
    tablet.deleteMarkup(id);
    phone.setText(id, 'later');

    tablet.mergeFrom(phone);

    expect(tablet.listMarkups()).toMatchObject([{ text: 'later' }]);
  });

  test('restores a markup whose deletion was merged and then undone', () => {
    const { tablet, phone, id } = createDevicesWithMarkup();
    phone.deleteMarkup(id);
    tablet.mergeFrom(phone);
    phone.undo();

    tablet.mergeFrom(phone);

    expect(tablet.listIds()).toEqual([id]);
  });
});

describe('D-numbers', () => {
  test('renumbers the later of two dimensions after the higher counter', () => {
    const [tablet, phone] = createDevices();
    phone.addMarkup(DIMENSION);
    phone.deleteMarkup(phone.addMarkup(DIMENSION).id);
    tablet.addMarkup(DIMENSION);

    tablet.mergeFrom(phone);

    expect(tablet.getContent()).toMatchObject({
      markups: [
        { id: 'markup-3', dNumber: 3, previousDNumber: 1 },
        { id: 'markup-1', dNumber: 1 },
      ],
      nextDNumber: 4,
    });
  });

  test("renumbers the user's own dimension, not another author's later one", () => {
    const [own, other] = createDevices(['field-lead', 'shop-foreman']);
    own.addMarkup(DIMENSION);
    other.addMarkup(DIMENSION);

    own.mergeFrom(other);

    expect(own.listMarkups()).toMatchObject([
      { authorId: 'field-lead', dNumber: 2 },
      { authorId: 'shop-foreman', dNumber: 1 },
    ]);
  });

  test('keeps the new number when the other device edits under the old one', () => {
    const [tablet, phone] = createDevices();
    tablet.addMarkup(DIMENSION);
    const { id } = phone.addMarkup(DIMENSION);
    tablet.mergeFrom(phone);
    phone.setText(id, 'edited');

    tablet.mergeFrom(phone);

    expect(tablet.listMarkups()[1]).toMatchObject({
      text: 'edited',
      dNumber: 2,
      previousDNumber: 1,
    });
  });
});

describe('readings', () => {
  function createDevicesWithReading() {
    const [tablet, phone] = createDevices();
    const { id } = tablet.addMarkup({
      ...DIMENSION,
      readings: [{ id: 'top', source: 'typed' }],
    });
    phone.mergeFrom(tablet);
    const setReadings = (device, readingIds) =>
      device.updateMarkup(id, markup => {
        markup.readings = readingIds.map(readingId => ({
          id: readingId,
          source: 'typed',
        }));
      });
    const listReadingIds = device =>
      device
        .listMarkups()[0]
        .readings.map(reading => reading.id)
        .sort();
    return { tablet, phone, setReadings, listReadingIds };
  }

  test('keeps the readings that each device added to one dimension', () => {
    const { tablet, phone, setReadings, listReadingIds } =
      createDevicesWithReading();
    setReadings(tablet, ['top', 'middle']);
    setReadings(phone, ['top', 'bottom']);

    tablet.mergeFrom(phone);

    expect(listReadingIds(tablet)).toEqual(['bottom', 'middle', 'top']);
  });

  test('keeps the deletion of a reading', () => {
    const { tablet, phone, setReadings, listReadingIds } =
      createDevicesWithReading();
    setReadings(phone, []);

    tablet.mergeFrom(phone);

    expect(listReadingIds(tablet)).toEqual([]);
  });
});

describe('count markers', () => {
  const createGeometry = xs => ({ points: xs.map(x => [x, 0]) });

  test.each([
    ['each device adds one', [1, 2, 3], [1, 2, 4], [[1, 2, 3, 4]]],
    ['one adds and the other removes', [1, 2, 3], [2], [[2, 3]]],
    ['one moves and the other adds', [7, 2], [1, 2, 3], [[7, 2, 3]]],
    ['both move the whole count', [11, 12], [21, 22], [[21, 22]]],
    ['both add one at the same point', [1, 2, 3], [1, 2, 3], [[1, 2, 3]]],
    ['each removes a different one of two', [1], [2], []],
  ])('merges when %s', (_, tabletXs, phoneXs, expectedCounts) => {
    const [tablet, phone] = createDevices();
    const { id } = tablet.addMarkup({
      kind: 'count',
      pageIndex: 0,
      geometry: createGeometry([1, 2]),
    });
    phone.mergeFrom(tablet);
    const setMarkers = (device, xs) =>
      device.updateMarkup(id, count => ({
        ...count,
        geometry: createGeometry(xs),
      }));
    setMarkers(tablet, tabletXs);
    setMarkers(phone, phoneXs);

    tablet.mergeFrom(phone);
    tablet.mergeFrom(phone);

    expect(tablet.listMarkups().map(({ geometry }) => geometry)).toEqual(
      expectedCounts.map(createGeometry),
    );
  });
});

describe('scales', () => {
  const createSheetScale = ratio => ({ scale: { ratio }, regions: [] });

  test("keeps each sheet's latest calibration", () => {
    const [tablet, phone] = createDevices();
    tablet.setSheetScales({ 0: createSheetScale(12) });
    phone.setSheetScales({ 0: createSheetScale(24), 1: createSheetScale(24) });
    tablet.setSheetScales({ 1: createSheetScale(48) });

    tablet.mergeFrom(phone);

    expect(tablet.getContent().sheetScales).toEqual({
      0: createSheetScale(24),
      1: createSheetScale(48),
    });
  });

  test('removes a calibration that the other device undid', () => {
    const [tablet, phone] = createDevices();
    phone.setSheetScales({ 0: createSheetScale(24) });
    tablet.mergeFrom(phone);
    phone.undo();

    tablet.mergeFrom(phone);

    expect(tablet.getContent().sheetScales).toEqual({});
  });
});

describe('any interleaving on three devices', () => {
  const operationLists = fc.array(
    fc.record({
      name: fc.constantFrom('add', 'edit', 'delete', 'merge'),
      deviceIndex: fc.nat(2),
      targetIndex: fc.nat(20),
    }),
    { minLength: 10, maxLength: 60 },
  );

  /** Runs `operations`, then merges every device with the others. */
  function runOperations(operations) {
    const devices = createDevices(['field-lead', 'field-lead', 'field-lead']);
    const expectedTexts = {};
    operations.forEach(({ name, deviceIndex, targetIndex }, step) => {
      const device = devices[deviceIndex];
      const id = device.listIds()[targetIndex % device.listIds().length];
      if (name === 'add') {
        expectedTexts[device.addMarkup({ ...DIMENSION, text: 'new' }).id] =
          'new';
      } else if (name === 'merge') {
        device.mergeFrom(devices[targetIndex % devices.length]);
      } else if (id && name === 'edit') {
        expectedTexts[id] = `step ${step}`;
        device.setText(id, expectedTexts[id]);
      } else if (id) {
        delete expectedTexts[id];
        device.deleteMarkup(id);
      }
    });
    devices.forEach(device => devices[0].mergeFrom(device));
    devices.forEach(device => device.mergeFrom(devices[0]));
    return { devices, expectedTexts };
  }

  const getFieldById = (device, field) =>
    Object.fromEntries(
      device.listMarkups().map(markup => [markup.id, markup[field]]),
    );

  const checkProperty = assertResult =>
    fc.assert(
      fc.property(operationLists, operations =>
        assertResult(runOperations(operations)),
      ),
      { seed: 1, numRuns: 300 },
    );

  test('ends with the last edit of every markup that was not deleted last', () => {
    checkProperty(({ devices, expectedTexts }) => {
      for (const device of devices) {
        expect(getFieldById(device, 'text')).toEqual(expectedTexts);
      }
    });
  });

  test('ends with the same distinct D-numbers on every device', () => {
    checkProperty(({ devices }) => {
      const [first, ...others] = devices.map(device =>
        getFieldById(device, 'dNumber'),
      );
      expect(others).toEqual([first, first]);
      expect(new Set(Object.values(first)).size).toBe(
        Object.keys(first).length,
      );
    });
  });
});

describe('a typed reading, when the other device later edits its dimension', () => {
  const setLengths = (device, id, ...lengthsMm) =>
    device.updateMarkup(id, draft => {
      draft.readings = lengthsMm.map(lengthMm => ({
        id: 'reading',
        source: 'typed',
        lengthMm,
      }));
    });

  test.each([
    [
      'keeps its retyped length',
      (device, id) => setLengths(device, id, 914),
      [914],
    ],
    ['stays deleted', (device, id) => setLengths(device, id), []],
    [
      'is kept if it was erased and typed again',
      (device, id) => {
        setLengths(device, id);
        setLengths(device, id, 914);
      },
      [914],
    ],
    [
      'is kept if its deletion was undone',
      (device, id) => {
        setLengths(device, id);
        device.undo();
      },
      [762],
    ],
  ])('%s', (name, editReading, expectedLengthsMm) => {
    const [tablet, phone] = createDevices();
    const { id } = tablet.addMarkup(DIMENSION);
    setLengths(tablet, id, 762);
    phone.mergeFrom(tablet);

    editReading(tablet, id);
    phone.setText(id, 'edited');
    tablet.mergeFrom(phone);

    expect(
      tablet.listMarkups()[0].readings.map(({ lengthMm }) => lengthMm),
    ).toEqual(expectedLengthsMm);
  });
});
