import {
  createTestAccount,
  setAccountDisabled,
} from '../../dev/backend/testing/accounts.js';
import {
  createSentCheckSet,
  createTestCheckSet,
  describeFile,
  postAction,
  readRouteEvents,
  readWorkOrders,
} from './support/test-check-sets.js';
import {
  getResultCode,
  setUpTestDevices,
  waitForValue,
} from './support/test-devices.js';

const { signInDevice, signInNewUser } = setUpTestDevices();

let projectLead;
let fieldLead;
let shopForeman;
let fullRoute;

beforeAll(async () => {
  projectLead = await signInNewUser('Project Lead');
  fieldLead = await signInNewUser('Field Lead');
  shopForeman = await signInNewUser('Shop Foreman');
  fullRoute = [projectLead, fieldLead, shopForeman];
});

async function readAssigneeIds(checkSet) {
  const workOrders = await readWorkOrders(projectLead, checkSet);
  return workOrders.map(workOrder => workOrder.assigneeId);
}

function readInbox({ backend, user }, group, limit = 100) {
  return waitForValue((...callbacks) =>
    backend.subscribeToCheckSets(user.id, { group, limit }, ...callbacks),
  );
}

async function findInboxGroup(client, checkSet) {
  for (const group of ['waiting', 'sent', 'done']) {
    const { checkSets } = await readInbox(client, group);
    if (checkSets.some(({ id }) => id === checkSet.id)) {
      return group;
    }
  }
  return null;
}

const findInboxGroups = checkSet =>
  Promise.all(fullRoute.map(client => findInboxGroup(client, checkSet)));

describe('creating a check set', () => {
  test('leaves it with its owner, in no other inbox', async () => {
    const checkSet = await createTestCheckSet(projectLead, fullRoute);

    expect(checkSet).toMatchObject({
      status: 'open',
      stepIndex: 0,
      revision: null,
    });
    expect(await findInboxGroups(checkSet)).toEqual(['waiting', null, null]);
  });

  test('stores the work orders once and in order when repeated', async () => {
    const checkSet = await createTestCheckSet(projectLead, fullRoute);

    await createTestCheckSet(projectLead, fullRoute, {
      checkSetId: checkSet.id,
    });

    const workOrders = await readWorkOrders(projectLead, checkSet);
    expect(workOrders.map(({ number }) => number)).toEqual([
      'WO-4417',
      'WO-4418',
    ]);
  });

  test("cannot take over another owner's id", async () => {
    const { id } = await createTestCheckSet(projectLead, fullRoute);

    const creation = createTestCheckSet(fieldLead, fullRoute, {
      checkSetId: id,
    });

    expect(await getResultCode(creation)).toBe('INVALID_REQUEST');
  });

  test('ignores route state in the request', async () => {
    const checkSet = await createTestCheckSet(projectLead, fullRoute, {
      ownerId: fieldLead.user.id,
      status: 'complete',
    });

    expect(checkSet).toMatchObject({
      ownerId: projectLead.user.id,
      status: 'open',
    });
  });

  test.each([
    ['no reviewer', () => [projectLead], {}],
    [
      'one reviewer twice in a row',
      () => [projectLead, fieldLead, fieldLead],
      {},
    ],
    ['a blank title', () => fullRoute, { title: ' ' }],
    ['a path as its id', () => fullRoute, { checkSetId: 'a/workOrders/b' }],
    [
      'a work order without a number',
      () => fullRoute,
      { workOrders: [{ number: '', title: 'Bases' }] },
    ],
  ])('is refused with %s', async (description, getRoute, fields) => {
    const creation = createTestCheckSet(projectLead, getRoute(), fields);

    expect(await getResultCode(creation)).toBe('INVALID_REQUEST');
  });

  test('is refused with a reviewer who has no account', async () => {
    const creation = createTestCheckSet(projectLead, [
      projectLead,
      { user: { id: 'unknown' } },
    ]);

    expect(await getResultCode(creation)).toBe('RECIPIENT_DISABLED');
  });
});

describe('route actions', () => {
  test('Send on moves the step, the work orders and the inbox entry', async () => {
    const checkSet = await createSentCheckSet(fullRoute);

    expect(checkSet).toMatchObject({ status: 'inReview', stepIndex: 1 });
    expect(await readAssigneeIds(checkSet)).toEqual([
      fieldLead.user.id,
      fieldLead.user.id,
    ]);
    expect(await findInboxGroups(checkSet)).toEqual([
      'sent',
      'waiting',
      'sent',
    ]);
  });

  test('Return moves the step and the work orders back', async () => {
    const sentCheckSet = await createSentCheckSet(fullRoute);

    const { checkSet } = await postAction(fieldLead, sentCheckSet, 'returned');

    expect(checkSet).toMatchObject({ status: 'returned', stepIndex: 0 });
    expect(await readAssigneeIds(checkSet)).toEqual([
      projectLead.user.id,
      projectLead.user.id,
    ]);
  });

  test("Complete moves the set to each participant's Done group", async () => {
    const sentCheckSet = await createSentCheckSet([projectLead, fieldLead]);

    const { checkSet } = await postAction(fieldLead, sentCheckSet, 'completed');

    expect(checkSet).toMatchObject({ status: 'complete', assigneeId: null });
    expect(await findInboxGroups(checkSet)).toEqual(['done', 'done', null]);
  });

  test('an owner outside the route sends to its first step', async () => {
    const openCheckSet = await createTestCheckSet(projectLead, [fieldLead]);

    const { checkSet } = await postAction(projectLead, openCheckSet, 'sent');

    expect(checkSet).toMatchObject({
      stepIndex: 0,
      assigneeId: fieldLead.user.id,
    });
  });

  test('the history lists each action and its note, newest first', async () => {
    const checkSet = await createSentCheckSet(fullRoute, {
      note: ' Check the wall. ',
    });
    await postAction(fieldLead, checkSet, 'returned', {
      note: 'It is 3/8" short.',
    });

    expect(await readRouteEvents(shopForeman, checkSet)).toMatchObject([
      {
        action: 'returned',
        actorId: fieldLead.user.id,
        note: 'It is 3/8" short.',
      },
      { action: 'sent', actorId: projectLead.user.id, note: 'Check the wall.' },
    ]);
  });

  test('a repeated actionId returns the first route event, even after the set moved on', async () => {
    const openCheckSet = await createTestCheckSet(projectLead, fullRoute);
    const sendOn = () =>
      postAction(projectLead, openCheckSet, 'sent', {
        actionId: 'first-action',
      });
    const firstResult = await sendOn();
    await postAction(fieldLead, firstResult.checkSet, 'returned');

    const repeatedResult = await sendOn();

    expect(repeatedResult.routeEvent).toEqual(firstResult.routeEvent);
    expect(await readRouteEvents(projectLead, openCheckSet)).toHaveLength(2);
  });

  test('two devices acting at once produce one route event', async () => {
    const secondDevice = await signInDevice(fieldLead.user);
    const checkSet = await createSentCheckSet(fullRoute);

    const results = await Promise.all([
      getResultCode(postAction(fieldLead, checkSet, 'sent')),
      getResultCode(postAction(secondDevice, checkSet, 'returned')),
    ]);

    const routeEvents = await readRouteEvents(projectLead, checkSet);
    expect(results.sort()).toEqual(['OK', 'STALE_REVISION']);
    expect(routeEvents.map(({ actorId }) => actorId)).toEqual([
      fieldLead.user.id,
      projectLead.user.id,
    ]);
  });
});

describe('a refused action', () => {
  async function expectRefusal(code, actor, checkSet, action, fields) {
    expect(
      await getResultCode(postAction(actor, checkSet, action, fields)),
    ).toBe(code);
    expect(
      await projectLead.backend.getCheckSet(projectLead.user.id, checkSet.id),
    ).toEqual(checkSet);
  }

  test('by a participant out of turn changes nothing', async () => {
    const checkSet = await createSentCheckSet(fullRoute);

    await expectRefusal('NOT_YOUR_TURN', projectLead, checkSet, 'sent');
  });

  test('by an employee outside the route changes nothing', async () => {
    const checkSet = await createSentCheckSet([projectLead, fieldLead]);

    await expectRefusal(
      'CHECK_SET_NOT_FOUND',
      shopForeman,
      checkSet,
      'returned',
    );
  });

  test('on an earlier revision changes nothing', async () => {
    const checkSet = await createSentCheckSet(fullRoute);

    await expectRefusal('STALE_REVISION', fieldLead, checkSet, 'sent', {
      baseRevisionNumber: 0,
    });
  });

  test.each(['returned', 'completed'])(
    '%p at the first step changes nothing',
    async action => {
      const checkSet = await createTestCheckSet(projectLead, fullRoute);

      await expectRefusal('ACTION_NOT_ALLOWED', projectLead, checkSet, action);
    },
  );

  test('"sent" at the last step changes nothing', async () => {
    const checkSet = await createSentCheckSet([projectLead, fieldLead]);

    await expectRefusal('ACTION_NOT_ALLOWED', fieldLead, checkSet, 'sent');
  });

  test('on a complete set changes nothing', async () => {
    const sentCheckSet = await createSentCheckSet([projectLead, fieldLead]);
    const { checkSet } = await postAction(fieldLead, sentCheckSet, 'completed');

    await expectRefusal('NOT_YOUR_TURN', fieldLead, checkSet, 'returned');
  });

  test('toward a disabled account does not move the set', async () => {
    const user = await createTestAccount();
    const checkSet = await createTestCheckSet(projectLead, [
      projectLead,
      { user },
    ]);
    await setAccountDisabled(user.id, true);

    expect(await getResultCode(postAction(projectLead, checkSet, 'sent'))).toBe(
      'RECIPIENT_DISABLED',
    );
    expect(await readRouteEvents(projectLead, checkSet)).toEqual([]);
  });

  test("that names another participant's unpublished file changes nothing", async () => {
    const checkSet = await createSentCheckSet(fullRoute);
    const revision = {
      ...checkSet.revision,
      update: describeFile(checkSet, shopForeman),
    };

    await expectRefusal('INVALID_REQUEST', fieldLead, checkSet, 'sent', {
      revision,
    });
  });
});

test('an inbox page holds the newest sets and reports whether more exist', async () => {
  const drafter = await signInNewUser('Drafter');
  for (const title of ['First', 'Second', 'Third']) {
    await createTestCheckSet(drafter, [drafter, fieldLead], { title });
  }

  expect(await readInbox(drafter, 'waiting', 2)).toMatchObject({
    checkSets: [{ title: 'Third' }, { title: 'Second' }],
    hasMore: true,
  });
  expect(await readInbox(drafter, 'waiting', 3)).toMatchObject({
    hasMore: false,
  });
});
