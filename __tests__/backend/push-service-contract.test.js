import { randomUUID } from 'node:crypto';
import { createFakePushService } from '../../dev/backend/client/fake-push-service.js';
import { createPushService } from '../../src/backend/push-service.js';
import { createSentCheckSet } from './support/test-check-sets.js';
import { getTestAdmin } from '../../dev/backend/testing/test-backend.js';
import { setUpTestDevices, waitForValue } from './support/test-devices.js';

const { signInNewUser } = setUpTestDevices();

const createContent = title => ({
  title,
  body: 'Project Lead sent you a check set',
  checkSetId: 'desk',
});

function createFakeHarness() {
  const pushService = createFakePushService();
  return {
    pushService,
    sendMessage: title =>
      pushService.sendMessage({ id: randomUUID(), ...createContent(title) }),
  };
}

async function createProductionHarness() {
  const { firebase, user } = await signInNewUser('Field Lead');
  return {
    pushService: createPushService(firebase),
    sendMessage: title =>
      getTestAdmin().mergeDocument(
        `users/${user.id}/notifications/${randomUUID()}`,
        {
          ...createContent(title),
          createdAt: Date.now(),
        },
      ),
  };
}

describe.each([
  ['fake', createFakeHarness],
  ['production', createProductionHarness],
])('the %s PushService', (name, createHarness) => {
  let pushService;
  let sendMessage;
  let receivedTitles;
  let unsubscribe;

  beforeEach(async () => {
    ({ pushService, sendMessage } = await createHarness());
    receivedTitles = [];
    unsubscribe = pushService.onMessage(({ title }) =>
      receivedTitles.push(title),
    );
  });

  async function deliverMessage(title) {
    const delivery = waitForValue(
      pushService.onMessage,
      message => message.title === title,
    );
    await sendMessage(title);
    return delivery;
  }

  test('delivers a message after register', async () => {
    await pushService.register();

    expect(await deliverMessage('First')).toEqual({
      id: expect.any(String),
      ...createContent('First'),
    });
  });

  test('does not replay a message from before register', async () => {
    await sendMessage('First');
    await pushService.register();

    await deliverMessage('Second');

    expect(receivedTitles).toEqual(['Second']);
  });

  test('delivers each message once and in order when registered twice', async () => {
    await pushService.register();
    await pushService.register();

    await sendMessage('First');
    await deliverMessage('Second');

    expect(receivedTitles).toEqual(['First', 'Second']);
  });

  test('stops calling a listener that unsubscribed', async () => {
    await pushService.register();
    unsubscribe();

    await deliverMessage('First');

    expect(receivedTitles).toEqual([]);
  });
});

test('an unreachable fake logs the failed send', () => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { pushService, sendMessage } = createFakeHarness();
  pushService.setUnreachable(true);

  sendMessage('First');

  expect(pushService.sentMessages).toEqual([]);
  expect(warnSpy).toHaveBeenCalledWith(expect.stringContaining('unreachable'));
});

test("Send on reaches the next person's dev PushService, which records it", async () => {
  const projectLead = await signInNewUser('Project Lead');
  const fieldLead = await signInNewUser('Field Lead');
  await fieldLead.pushService.register();
  const delivery = waitForValue(fieldLead.pushService.onMessage);

  const checkSet = await createSentCheckSet([projectLead, fieldLead]);

  await delivery;
  expect(fieldLead.pushService.sentMessages).toMatchObject([
    { ...createContent('Reception desk'), checkSetId: checkSet.id },
  ]);
});
