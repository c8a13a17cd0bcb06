import { MAX_TITLE_LENGTH } from '../../../functions/shared/limits.js';
import {
  applyRouteAction,
  getInitialRouteState,
} from '../../../functions/shared/routing.js';

/** Returns the form values that choosing the library `record` sets. */
export const getDocumentValues = record => ({
  documentId: record?.id ?? null,
  title: record?.title.slice(0, MAX_TITLE_LENGTH) ?? '',
});

/** The owner can take a second step, to receive the set after the reviewers. */
export function canAddToRoute({ id, isDisabled }, route, ownerId) {
  return (
    !isDisabled && (id === ownerId ? route.at(-1) !== id : !route.includes(id))
  );
}

export function moveStepUp(route, index) {
  const nextRoute = [...route];
  nextRoute.splice(index - 1, 2, route[index], route[index - 1]);
  return nextRoute;
}

/** Returns the id of the first person to receive the set, or undefined. */
export function getFirstRecipientId(route, ownerId) {
  const routeState = getInitialRouteState({ ownerId, route });
  return applyRouteAction({ route, ...routeState }, 'sent').assigneeId;
}

function getRouteError(route, ownerId) {
  if (route.every(userId => userId === ownerId)) {
    return 'Add at least one reviewer.';
  }
  if (route.some((userId, index) => userId === route[index - 1])) {
    return "One person can't take two steps in a row.";
  }
  return undefined;
}

function getWorkOrderErrors(workOrders) {
  const errorsByKey = {};
  const usedNumbers = new Set();
  for (const { key, number } of workOrders) {
    if (number === '') {
      errorsByKey[key] = 'Enter a number.';
    } else if (usedNumbers.has(number.toLowerCase())) {
      errorsByKey[key] = 'Already listed.';
    }
    usedNumbers.add(number.toLowerCase());
  }
  return errorsByKey;
}

/** Returns `{ errors, request }`. `request` holds the trimmed values, or is null if a field has an error. */
export function validateForm(form, ownerId) {
  const { documentId, route } = form;
  const title = form.title.trim();
  const workOrders = form.workOrders
    .map(row => ({
      key: row.key,
      number: row.number.trim(),
      title: row.title.trim(),
    }))
    .filter(row => row.number !== '' || row.title !== '');
  const fieldErrors = {
    documentId: documentId ? undefined : 'Choose a drawing.',
    title: title ? undefined : 'Enter a title.',
    route: getRouteError(route, ownerId),
  };
  const workOrderErrors = getWorkOrderErrors(workOrders);
  const isValid = !Object.values({ ...fieldErrors, ...workOrderErrors }).some(
    Boolean,
  );
  const request = {
    documentId,
    title,
    route,
    workOrders: workOrders.map(({ key, ...workOrder }) => workOrder),
    note: form.note.trim(),
  };
  return {
    errors: { ...fieldErrors, workOrders: workOrderErrors },
    request: isValid ? request : null,
  };
}
