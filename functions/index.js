import {
  onDocumentCreated,
  onDocumentUpdated,
} from 'firebase-functions/firestore';
import { HttpsError, onCall, onRequest } from 'firebase-functions/https';
import { beforeUserCreated } from 'firebase-functions/identity';
import * as logger from 'firebase-functions/logger';
import { setGlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import { region } from 'firebase-functions/v1';
import { authenticateCaller } from './accounts/authenticate-caller.js';
import * as directory from './accounts/directory.js';
import { handleCreateCheckSet } from './check-sets/create-check-set.js';
import { deleteUnpublishedFiles } from './check-sets/delete-unpublished-files.js';
import { updateCheckSetsOfUser } from './check-sets/disabled-users.js';
import { notifyRecipient } from './check-sets/notify-recipient.js';
import { handleRouteCheckSet } from './check-sets/route-check-set.js';
import { serveHostedPage } from './mail/hosted-page.js';
import { signInCodeKey, smtpUrl } from './parameters.js';
import { FUNCTIONS_REGION } from './shared/deployment.js';
import { emailSignInCode } from './sign-in/email-code.js';
import { handleRequestSignInCode } from './sign-in/request-code.js';
import { handleVerifySignInCode } from './sign-in/verify-code.js';

setGlobalOptions({ region: FUNCTIONS_REGION, maxInstances: 10 });

/** Declares a callable for signed-in employees. `handler` receives the call's data and the caller's directory entry. */
function onEmployeeCall(handler) {
  return onCall(async request =>
    handler(request.data, await authenticateCaller(request.auth)),
  );
}

// Sign-in

export const requestSignInCode = onCall(request =>
  handleRequestSignInCode(request.data),
);

export const sendSignInCode = onDocumentCreated(
  { document: 'signInRequests/{requestId}', secrets: [signInCodeKey, smtpUrl] },
  event => emailSignInCode(event.data),
);

export const verifySignInCode = onCall({ secrets: [signInCodeKey] }, request =>
  handleVerifySignInCode(request.data),
);

export const openApp = onRequest(serveHostedPage);

// Accounts

// Accounts created in the console or by the Admin SDK do not pass through this function.
export const refuseSignUp = beforeUserCreated(() => {
  throw new HttpsError('permission-denied', 'client sign-up is disabled');
});

export const registerAccount = region(FUNCTIONS_REGION)
  .auth.user()
  .onCreate(directory.registerAccount);

// Disabling an account fires no trigger.
export const synchronizeDirectory = onSchedule(
  'every 5 minutes',
  directory.synchronizeDirectory,
);

export const setDisplayName = onEmployeeCall(directory.handleSetDisplayName);

// Check sets

export const createCheckSet = onEmployeeCall(handleCreateCheckSet);

export const routeCheckSet = onEmployeeCall(handleRouteCheckSet);

export const processAccountChange = onDocumentUpdated(
  { document: 'users/{userId}', retry: true },
  async ({ data: { before, after } }) => {
    if (before.get('isDisabled') !== after.get('isDisabled')) {
      await updateCheckSetsOfUser(after.id);
    }
  },
);

export const processRouteEvent = onDocumentCreated(
  {
    document: 'checkSets/{checkSetId}/routeEvents/{actionId}',
    secrets: [smtpUrl],
  },
  async event => {
    const routeEvent = event.data.data();
    await notifyRecipient(routeEvent, logger);
    if (routeEvent.action === 'completed') {
      await deleteUnpublishedFiles(routeEvent.checkSetId);
    }
  },
);
