import { z } from 'zod';
import { firestore } from '../admin.js';
import { createRefusal, parseRequestData } from '../refusal.js';
import { sha256Schema } from '../schemas.js';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../shared/limits.js';
import { isWorkEmail, normalizeEmail } from '../shared/work-email.js';
import { hashText } from './hashes.js';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const RATE_LIMITS = [
  { windowMs: 15 * MINUTE_MS, maxRequestCount: 5 },
  { windowMs: DAY_MS, maxRequestCount: 20 },
];

const requestSchema = z.object({
  email: z.string().overwrite(normalizeEmail),
  verifierHash: sha256Schema,
});

function assertWithinRateLimits(requestTimes, now) {
  for (const { windowMs, maxRequestCount } of RATE_LIMITS) {
    const recentTimes = requestTimes.filter(time => time > now - windowMs);
    if (recentTimes.length >= maxRequestCount) {
      throw createRefusal(
        'RATE_LIMITED',
        `email reached the limit of ${maxRequestCount} requests in ${windowMs} ms`,
      );
    }
  }
}

/**
 * Stores a sign-in request. A trigger looks the account up and sends the code,
 * so neither this reply nor its duration reveals whether the account exists.
 */
export async function handleRequestSignInCode(data) {
  const { email, verifierHash } = parseRequestData(requestSchema, data);
  if (!isWorkEmail(email)) {
    throw createRefusal('NOT_WORK_EMAIL', 'email is outside COMPANY_DOMAIN');
  }
  const limitRef = firestore.doc(`signInLimits/${hashText(email)}`);
  const requestRef = firestore.collection('signInRequests').doc();
  await firestore.runTransaction(async transaction => {
    const limit = await transaction.get(limitRef);
    const requestTimes = limit.get('requestTimes') ?? [];
    const now = Date.now();
    assertWithinRateLimits(requestTimes, now);
    transaction.set(limitRef, {
      requestTimes: [...requestTimes.filter(time => time > now - DAY_MS), now],
      expiresAt: new Date(now + DAY_MS),
    });
    transaction.create(requestRef, {
      email,
      verifierHash,
      userId: null,
      codeHash: null,
      failedAttemptCount: 0,
      expiresAt: new Date(now + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS),
    });
  });
  return { requestId: requestRef.id };
}
