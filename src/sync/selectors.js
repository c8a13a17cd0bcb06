import { getInboxGroup } from '../../functions/shared/routing.js';

export const INBOX_GROUPS = ['waiting', 'sent', 'done'];

const HANDOFF_OFFER_LIFETIME_MS = 24 * 60 * 60 * 1000;

export const selectIsConnected = state =>
  state.isRunning && state.isOnline && state.isSignedIn === true;

/** Returns the check set's queued, failed or refused action. It has at most one. */
export const selectAction = (state, checkSetId) =>
  state.actions.findLast(({ checkSet }) => checkSet.id === checkSetId);

export const isUnsent = action =>
  Boolean(action) && action.status !== 'refused';

/** Includes a check set whose creation is still queued. */
export const selectCheckSet = (state, checkSetId) =>
  state.checkSets[checkSetId] ?? selectAction(state, checkSetId)?.checkSet;

export const selectUnsentActionCount = state =>
  state.actions.filter(isUnsent).length;

/** Like `getInboxGroup`, but a set that is queued to leave the user is already 'sent'. */
function selectInboxGroup(state, checkSet) {
  const action = selectAction(state, checkSet.id);
  if (!action) {
    return getInboxGroup(checkSet, state.userId);
  }
  return action.status === 'queued' ? 'sent' : 'waiting';
}

/** Returns the group's check sets, latest activity first, as a new array. */
export function listGroupCheckSets(state, group) {
  const unsentCheckSets = state.actions
    .map(({ checkSet }) => checkSet)
    .filter(({ id }) => !(id in state.checkSets));
  const getActivityTime = ({ id, updatedAt }) =>
    selectAction(state, id)?.createdAt ?? updatedAt;
  return Object.values(state.checkSets)
    .concat(unsentCheckSets)
    .filter(checkSet => selectInboxGroup(state, checkSet) === group)
    .sort((a, b) => getActivityTime(b) - getActivityTime(a));
}

export const selectWaitingCount = state =>
  listGroupCheckSets(state, 'waiting').length;

/** Returns the review most recently open on another of the user's devices, or undefined. */
export function selectHandoffOffer(state, now = Date.now()) {
  return state.handoffs.find(
    handoff =>
      handoff.isOpen &&
      handoff.deviceId !== state.deviceId &&
      handoff.checkSetId in state.checkSets &&
      handoff.updatedAt > state.handoffDismissedAt &&
      now - handoff.updatedAt < HANDOFF_OFFER_LIFETIME_MS,
  );
}

/** Returns the revisions with unsent marks that other devices uploaded for the check set. */
export function listOtherDrafts({ handoffs, deviceId }, checkSetId) {
  return handoffs
    .filter(
      handoff =>
        handoff.checkSetId === checkSetId &&
        handoff.deviceId !== deviceId &&
        handoff.draft?.update,
    )
    .map(({ draft }) => draft);
}
