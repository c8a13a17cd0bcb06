export const DEEP_LINK_PREFIX = 'storypole://';

export const getSignInLinkPath = code => `sign-in?code=${code}`;

export const getCheckSetLinkPath = checkSetId => `check-set?id=${checkSetId}`;

/** Returns the target of a link from a Storypole email, or null for any other `url`. */
export function parseDeepLink(url) {
  const code = /^storypole:\/\/sign-in\/?\?code=(\d+)$/.exec(url)?.[1];
  if (code) {
    return { kind: 'sign-in', code };
  }
  const checkSetId = /^storypole:\/\/check-set\/?\?id=([\w-]+)$/.exec(url)?.[1];
  return checkSetId ? { kind: 'check-set', checkSetId } : null;
}
