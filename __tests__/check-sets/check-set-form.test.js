import {
  canAddToRoute,
  getFirstRecipientId,
  validateForm,
} from '../../src/check-sets/form/check-set-form.js';

const validateFields = fields =>
  validateForm(
    {
      documentId: 'document',
      title: 'Casework',
      route: ['owner', 'reviewer'],
      workOrders: [],
      note: '',
      ...fields,
    },
    'owner',
  );

const createRows = (...pairs) =>
  pairs.map(([number, title], key) => ({ key, number, title }));

test('trims the text and drops blank work order rows', () => {
  const { request } = validateFields({
    title: ' Casework ',
    workOrders: createRows([' WO-1 ', ' Bases '], [' ', '']),
  });

  expect(request.title).toBe('Casework');
  expect(request.workOrders).toEqual([{ number: 'WO-1', title: 'Bases' }]);
});

test.each([
  [{ documentId: null }, { documentId: 'Choose a drawing.' }],
  [{ title: '  ' }, { title: 'Enter a title.' }],
  [{ route: ['owner'] }, { route: 'Add at least one reviewer.' }],
  [
    { route: ['owner', 'owner', 'reviewer'] },
    { route: "One person can't take two steps in a row." },
  ],
  [
    { workOrders: createRows(['', 'Bases']) },
    { workOrders: { 0: 'Enter a number.' } },
  ],
  [
    { workOrders: createRows(['WO-1', ''], ['wo-1', '']) },
    { workOrders: { 1: 'Already listed.' } },
  ],
])('refuses %j', (fields, errors) => {
  expect(validateFields(fields)).toMatchObject({ errors, request: null });
});

test.each([[['owner', 'reviewer']], [['reviewer', 'owner']]])(
  'sends route %j to the reviewer first',
  route => {
    expect(getFirstRecipientId(route, 'owner')).toBe('reviewer');
  },
);

test.each([
  [{ id: 'reviewer' }, ['owner'], true],
  [{ id: 'reviewer', isDisabled: true }, ['owner'], false],
  [{ id: 'reviewer' }, ['reviewer', 'owner'], false],
  [{ id: 'owner' }, ['owner'], false],
  [{ id: 'owner' }, ['owner', 'reviewer'], true],
])('canAddToRoute of %j and route %j is %s', (user, route, expected) => {
  expect(canAddToRoute(user, route, 'owner')).toBe(expected);
});
