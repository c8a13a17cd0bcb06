import { createHash, createHmac, timingSafeEqual } from 'node:crypto';
import { signInCodeKey } from '../parameters.js';

export function hashText(text) {
  return createHash('sha256').update(text).digest('hex');
}

export function hashSignInCode(requestId, code) {
  return createHmac('sha256', signInCodeKey.value())
    .update(`${requestId}:${code}`)
    .digest('hex');
}

export function areHashesEqual(firstHash, secondHash) {
  return timingSafeEqual(Buffer.from(firstHash), Buffer.from(secondHash));
}
