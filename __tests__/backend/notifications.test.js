import './support/server-environment.js';
import { randomUUID } from 'node:crypto';
import { startSmtpServer } from '../../dev/backend/mailbox/smtp-server.js';
import { createTestAccount } from '../../dev/backend/testing/accounts.js';
import { waitForMail } from '../../dev/backend/testing/mail.js';
import { getTestAddresses } from '../../dev/backend/testing/test-backend.js';
import { firestore } from '../../functions/admin.js';
import { notifyRecipient } from '../../functions/check-sets/notify-recipient.js';
import {
  createSentCheckSet,
  createTestCheckSet,
  postAction,
} from './support/test-check-sets.js';
import { setUpTestDevices } from './support/test-devices.js';

const { signInNewUser } = setUpTestDevices();

let projectLead;

beforeAll(async () => {
  projectLead = await signInNewUser('Project Lead');
});

afterAll(() => firestore.terminate());

describe('the email of a route action', () => {
  async function sendToNewReviewer(fields) {
    const user = await createTestAccount({ displayName: 'Field Lead' });
    const checkSet = await createSentCheckSet([projectLead, { user }], fields);
    return { checkSet, message: await waitForMail(user.email) };
  }

  test('tells the next person the sender, the note and the work orders', async () => {
    const { checkSet, message } = await sendToNewReviewer({
      note: 'Check the wall.',
    });

    expect(message.subject).toBe(
      'Project Lead sent you a check set: Reception desk',
    );
    expect(message.replyTo).toBe(projectLead.user.email);
    expect(message.text).toContain('Check the wall.');
    expect(message.text).toContain('WO-4418 Break room uppers');
    expect(message.text).toContain(`/openApp#check-set?id=${checkSet.id}`);
  });

  test("shows markup in users' text as text", async () => {
    const { message } = await sendToNewReviewer({
      title: '<img src=title>',
      note: '<img src=note> & 3/4"',
      workOrders: [{ number: '<img src=number>', title: '<img src=order>' }],
    });

    expect(message.html).not.toContain('<img');
    expect(message.html).toContain('&lt;img src=note&gt; &amp; 3/4&quot;');
  });

  test('keeps a line break in the title out of the headers', async () => {
    const { message } = await sendToNewReviewer({
      title: 'Desk\r\nBcc: outsider@other.test',
    });

    expect(message.subject).toBe(
      'Project Lead sent you a check set: Desk Bcc: outsider@other.test',
    );
  });

  test.each([
    ['returned', /^Field Lead returned a check set to you/],
    ['completed', /^Field Lead completed your check set/],
  ])('tells the owner that the set was %s', async (action, subject) => {
    const fieldLead = await signInNewUser('Field Lead');
    const checkSet = await createSentCheckSet([projectLead, fieldLead]);

    await postAction(fieldLead, checkSet, action);

    const { text } = await waitForMail(projectLead.user.email, { subject });
    expect(text).toContain(checkSet.id);
  });

  test('does not block routing when it cannot be delivered', async () => {
    const user = await createTestAccount({ displayName: 'Undeliverable' });

    const checkSet = await createSentCheckSet([projectLead, { user }]);

    expect(checkSet.assigneeId).toBe(user.id);
  });
});

// These run the trigger's handler in this process, so that its end is observable when nothing is sent.
describe('notifyRecipient', () => {
  const messages = [];
  let smtpServer;

  beforeAll(async () => {
    smtpServer = await startSmtpServer({
      host: getTestAddresses().host,
      onMessage: message => messages.push(message),
      onError: console.error,
    });
    process.env.SMTP_URL = smtpServer.url;
  });

  afterAll(() => smtpServer.stopServer());

  async function countNotifications(recipient, eventFields) {
    const checkSet = await createTestCheckSet(projectLead, [
      { user: await createTestAccount() },
      recipient,
    ]);
    const { id: recipientId, email } = recipient.user;
    const id = randomUUID();
    const logger = { error: jest.fn() };
    await notifyRecipient(
      {
        id,
        checkSetId: checkSet.id,
        actorId: projectLead.user.id,
        recipientId,
        action: 'sent',
        note: '',
        at: Date.now(),
        ...eventFields,
      },
      logger,
    );
    const push = await firestore
      .doc(`users/${recipientId}/notifications/${id}`)
      .get();
    return {
      pushCount: Number(push.exists),
      emailCount: messages.filter(message => message.to === email).length,
      errorCount: logger.error.mock.calls.length,
    };
  }

  test.each([
    [{}, 1, 1],
    [{ isPushEnabled: false }, 0, 1],
    [{ isEmailEnabled: false }, 1, 0],
    [{ isPushEnabled: false, isEmailEnabled: false }, 0, 0],
  ])(
    'with the toggles %j sends %i push and %i email',
    async (notifications, pushCount, emailCount) => {
      const fieldLead = await signInNewUser('Field Lead');
      await fieldLead.backend.savePreferences(fieldLead.user.id, {
        notifications,
      });

      expect(await countNotifications(fieldLead)).toEqual({
        pushCount,
        emailCount,
        errorCount: 0,
      });
    },
  );

  test('logs a refused email and still sends the push', async () => {
    const user = await createTestAccount({ displayName: 'Undeliverable' });

    expect(await countNotifications({ user })).toEqual({
      pushCount: 1,
      emailCount: 0,
      errorCount: 1,
    });
  });

  test('does not notify an owner who completes their own set', async () => {
    const counts = await countNotifications(projectLead, {
      action: 'completed',
      recipientId: null,
    });

    expect(counts).toEqual({ pushCount: 0, emailCount: 0, errorCount: 0 });
  });
});
