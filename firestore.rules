rules_version = '2';

// A client writes only documents that its own user owns. All shared data is written by functions.
// Paths that are not matched here are denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function getData(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function isActive() {
      return request.auth != null && getData('users', request.auth.uid).status == 'active';
    }

    function isActiveOwner(userId) {
      return isActive() && request.auth.uid == userId;
    }

    function isActiveMember(data) {
      return isActive() && request.auth.uid in data.memberIds;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function hasExactFields(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    match /users/{userId} {
      function isValidSettings(settings) {
        return hasExactFields(settings, [
            'language', 'postAudience', 'datingAudience', 'photoAudience', 'isLockEnabled',
            'disabledNotificationKinds'
          ])
          && settings.language in ['vi', 'en']
          && settings.postAudience in ['public', 'friends', 'onlyMe']
          && settings.datingAudience in ['friendsOfFriends', 'introducersOnly', 'public']
          && settings.photoAudience in ['public', 'guests', 'members', 'couple']
          && settings.isLockEnabled is bool
          && settings.disabledNotificationKinds is list
          && isText(settings.disabledNotificationKinds.join(','), 1000);
      }

      // Readable while suspended, because it holds the reason for the suspension.
      allow get: if request.auth != null && request.auth.uid == userId;
      allow update: if isActiveOwner(userId)
        && changesOnly(['bio', 'profileAudience', 'settings'])
        && isText(request.resource.data.bio, 500)
        && request.resource.data.profileAudience in ['public', 'friends', 'onlyMe']
        && isValidSettings(request.resource.data.settings);

      match /{markerList}/{markerId} {
        function isOwnMarkerList() {
          return markerList in ['saved', 'muted', 'hidden'] && isActiveOwner(userId);
        }

        function isValidMarker(marker) {
          return hasExactFields(marker, ['targetType', 'targetId', 'label', 'createdAt'])
            && marker.targetType in ['user', 'post', 'comment', 'group', 'page', 'package', 'conversation']
            && isText(marker.targetId, 128)
            && marker.targetId.matches('[A-Za-z0-9][A-Za-z0-9_-]*')
            && markerId == marker.targetType + '_' + marker.targetId
            && isText(marker.label, 120)
            && marker.createdAt is int;
        }

        allow read, delete: if isOwnMarkerList();
        allow create, update: if isOwnMarkerList() && isValidMarker(request.resource.data);
      }

      match /notifications/{notificationId} {
        allow read: if isActiveOwner(userId);
        allow update: if isActiveOwner(userId)
          && changesOnly(['isRead'])
          && request.resource.data.isRead is bool;
      }
    }

    match /projects/{projectId} {
      function hasMoneyAccess(member) {
        return member.role in ['owner', 'partner'] || member.hasMoneyGrant;
      }

      allow read: if isActiveMember(resource.data);

      match /{collection}/{documentId} {
        allow read: if collection in ['ceremonies', 'tasks', 'guests', 'tables', 'arrivals', 'replies', 'wishes']
          && isActiveMember(getData('projects', projectId));
        allow read: if collection in ['budgetItems', 'payments', 'vendors', 'gifts']
          && isActiveMember(getData('projects', projectId))
          && hasMoneyAccess(getData('projects', projectId).members[request.auth.uid]);
      }
    }

    match /conversations/{conversationId} {
      allow read: if isActiveMember(resource.data);

      match /messages/{messageId} {
        allow read: if isActiveMember(getData('conversations', conversationId));
      }
    }

    match /spaces/{spaceId} {
      allow read: if isActiveMember(resource.data);

      match /entries/{entryId} {
        allow read: if isActiveMember(getData('spaces', spaceId));
      }
    }
  }
}
