rules_version = '2';

// Whatever is not allowed here is denied. Cloud Functions bypass these rules and are the only
// writer of the directory, notifications, check sets, work orders, route events and sign-in data.
service cloud.firestore {
  match /databases/{database}/documents {

    // The companyDomain claim exists only in the custom token that verifySignInCode issues.
    function isEmployee() {
      return request.auth != null
        && request.auth.token.firebase.sign_in_provider == 'custom'
        && request.auth.token.email.lower().split('@')[1] == request.auth.token.companyDomain
        && get(/databases/$(database)/documents/users/$(request.auth.uid)).data.isDisabled == false;
    }

    function isUser(userId) {
      return isEmployee() && request.auth.uid == userId;
    }

    match /users/{userId} {
      allow read: if isEmployee();

      match /settings/preferences {
        function isValidPreferences(data) {
          return data.keys().hasOnly(['notifications'])
            && data.notifications.keys().hasOnly(['isPushEnabled', 'isEmailEnabled'])
            && data.notifications.get('isPushEnabled', true) is bool
            && data.notifications.get('isEmailEnabled', true) is bool;
        }

        allow get: if isUser(userId);
        allow create, update: if isUser(userId) && isValidPreferences(request.resource.data);
      }

      match /handoffs/{handoffId} {
        function isValidHandoff(data) {
          return data.keys().hasOnly([
              'deviceId', 'deviceName', 'checkSetId', 'view', 'isOpen',
              'revisionNumber', 'draft', 'updatedAt', 'expiresAt'
            ])
            && handoffId == data.deviceId + '_' + data.checkSetId
            && data.deviceName is string
            && (data.view == null || data.view is map)
            && data.isOpen is bool
            && data.revisionNumber is int
            && (data.draft == null || data.draft is map)
            && data.updatedAt is int
            && data.expiresAt is timestamp;
        }

        allow read, delete: if isUser(userId);
        allow create, update: if isUser(userId) && isValidHandoff(request.resource.data);
      }

      match /notifications/{notificationId} {
        allow read: if isUser(userId);
      }
    }

    match /checkSets/{checkSetId} {
      function getCheckSet() {
        return get(/databases/$(database)/documents/checkSets/$(checkSetId)).data;
      }

      function isParticipant() {
        return isEmployee() && request.auth.uid in getCheckSet().participantIds;
      }

      function isInInbox(group) {
        return (request.auth.uid + ':' + group) in resource.data.inboxKeys;
      }

      allow get: if isParticipant();
      allow list: if isEmployee() && (isInInbox('waiting') || isInInbox('sent') || isInInbox('done'));

      match /workOrders/{workOrderId} {
        allow read: if isParticipant();
      }

      match /routeEvents/{actionId} {
        allow read: if isParticipant();
      }

      // A file's parts are its numbered chunks and its manifest.
      match /uploaders/{uploaderId}/files/{hash}/parts/{partName} {
        function isPublished() {
          return (checkSetId + '/' + uploaderId + '/' + hash) in getCheckSet().publishedFileKeys;
        }

        function isValidPart(data) {
          return partName == 'manifest'
            ? data.keys().hasOnly(['chunkCount']) && data.chunkCount is int
            : partName.matches('[0-9]{1,4}') && data.keys().hasOnly(['base64']) && data.base64 is string;
        }

        allow read: if isParticipant() && (request.auth.uid == uploaderId || isPublished());
        allow create: if isUser(uploaderId) && isParticipant()
          && hash.matches('[0-9a-f]{64}') && isValidPart(request.resource.data);
        // A write whose reply was lost can be repeated, but it cannot change the part.
        allow update: if isUser(uploaderId) && request.resource.data == resource.data;
      }
    }
  }
}
