import './support/server-environment.js';
import { setAccountDisabled } from '../../dev/backend/testing/accounts.js';
import { waitUntil } from '../../dev/backend/wait-until.js';
import { synchronizeEmployee } from '../../functions/accounts/directory.js';
import { firestore } from '../../functions/admin.js';
import {
  createSentCheckSet,
  createTestCheckSet,
  postAction,
  readRouteEvents,
  readWorkOrders,
} from './support/test-check-sets.js';
import { getResultCode, setUpTestDevices } from './support/test-devices.js';

const { signInNewUser } = setUpTestDevices();

let projectLead;
let fieldLead;
let shopForeman;

beforeAll(async () => {
  projectLead = await signInNewUser('Project Lead');
  shopForeman = await signInNewUser('Shop Foreman');
});

beforeEach(async () => {
  fieldLead = await signInNewUser('Field Lead');
});

afterAll(() => firestore.terminate());

/** Changes Field Lead's account, and returns `checkSet` once the server has updated it. */
async function setFieldLeadDisabled({ id }, isDisabled) {
  await setAccountDisabled(fieldLead.user.id, isDisabled);
  await synchronizeEmployee(fieldLead.user.id);
  return waitUntil(async () => {
    const checkSet = await projectLead.backend.getCheckSet(
      projectLead.user.id,
      id,
    );
    return (
      checkSet.disabledUserIds?.includes(fieldLead.user.id) === isDisabled &&
      checkSet
    );
  }, 'a change of disabledUserIds');
}

test('a set that a disabled user holds returns with its revision and work orders', async () => {
  const sentCheckSet = await createSentCheckSet([
    projectLead,
    fieldLead,
    shopForeman,
  ]);

  const checkSet = await setFieldLeadDisabled(sentCheckSet, true);

  const assigneeId = projectLead.user.id;
  expect(checkSet).toMatchObject({
    assigneeId,
    status: 'returned',
    revision: sentCheckSet.revision,
  });
  expect(await readWorkOrders(projectLead, checkSet)).toMatchObject([
    { assigneeId },
    { assigneeId },
  ]);
  expect(await readRouteEvents(projectLead, checkSet)).toMatchObject([
    { action: 'returned', actorId: fieldLead.user.id, recipientId: assigneeId },
    { action: 'sent' },
  ]);
});

test('Send on and Return skip a disabled user', async () => {
  const checkSet = await setFieldLeadDisabled(
    await createSentCheckSet([projectLead, fieldLead, shopForeman]),
    true,
  );

  const sent = await postAction(projectLead, checkSet, 'sent');
  const returned = await postAction(shopForeman, sent.checkSet, 'returned');

  expect(sent.checkSet.assigneeId).toBe(shopForeman.user.id);
  expect(returned.checkSet.assigneeId).toBe(projectLead.user.id);
});

test('the last active user completes the set', async () => {
  const checkSet = await setFieldLeadDisabled(
    await createSentCheckSet([
      projectLead,
      shopForeman,
      fieldLead,
      shopForeman,
    ]),
    true,
  );

  expect(await getResultCode(postAction(shopForeman, checkSet, 'sent'))).toBe(
    'RECIPIENT_DISABLED',
  );
  expect(await postAction(shopForeman, checkSet, 'completed')).toMatchObject({
    checkSet: { status: 'complete', stepIndex: 3 },
  });
});

test('a set with no earlier step returns to its owner, who can complete it', async () => {
  const openCheckSet = await createTestCheckSet(projectLead, [fieldLead]);
  const sent = await postAction(projectLead, openCheckSet, 'sent');

  const checkSet = await setFieldLeadDisabled(sent.checkSet, true);

  expect(
    await getResultCode(postAction(projectLead, checkSet, 'completed')),
  ).toBe('OK');
});

test('a set that its disabled owner holds goes to the next step', async () => {
  const sentCheckSet = await createSentCheckSet([fieldLead, projectLead]);
  const returned = await postAction(projectLead, sentCheckSet, 'returned');

  const checkSet = await setFieldLeadDisabled(returned.checkSet, true);

  expect(checkSet).toMatchObject({
    assigneeId: projectLead.user.id,
    status: 'inReview',
  });
});

test('a user who is enabled again receives the set', async () => {
  const sentCheckSet = await createSentCheckSet([
    projectLead,
    fieldLead,
    shopForeman,
  ]);
  await setFieldLeadDisabled(sentCheckSet, true);
  const checkSet = await setFieldLeadDisabled(sentCheckSet, false);

  const sent = await postAction(projectLead, checkSet, 'sent');

  expect(sent.checkSet.assigneeId).toBe(fieldLead.user.id);
});
