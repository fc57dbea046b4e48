rules_version = '2';

// Whatever is not allowed below is denied. Forests, species, weather, photo bytes, quotas and the
// users/{userId} document itself are reached only by the server, which bypasses these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{userId} {
      function isOwner() {
        return request.auth != null && request.auth.uid == userId;
      }

      // An ID token outlives its account by up to an hour.
      function isActiveOwner() {
        return isOwner() && !exists(/databases/$(database)/documents/deletedAccounts/$(userId));
      }

      match /identifications/{identificationId} {
        allow read: if isOwner();
      }

      // A device writes and reads this document to measure its offset from the server's clock.
      match /sync/clock {
        allow get: if isOwner();
        allow create, update: if isActiveOwner()
          && request.resource.data == { 'version': 1, 'serverTime': request.time };
      }

      // No delete: a tombstone replaces the entry, so that other devices learn of the deletion.
      match /entries/{entryId} {
        allow read: if isOwner();
        allow create: if isActiveOwner() && isValidEntry(request.resource.data, userId, entryId);
        // Compare-and-set: a delayed or concurrent write cannot replace a revision it has not read.
        allow update: if isActiveOwner()
          && request.resource.data.parentRevisionId == resource.data.revisionId
          && isValidEntry(request.resource.data, userId, entryId);
      }
    }

    function getUuidPattern() {
      return '[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}';
    }

    function isUuid(value) {
      return value is string && value.matches(getUuidPattern());
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    function isInRange(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function isValidEntry(data, userId, entryId) {
      let contentKeys = data.keys().toSet().difference([
        'version', 'id', 'userId', 'revisionId', 'parentRevisionId', 'updatedAt', 'syncedAt',
        'deleted'
      ].toSet());
      return data.version == 1
        && isUuid(entryId)
        && data.id == entryId
        && data.userId == userId
        && isUuid(data.revisionId)
        && (data.parentRevisionId == null || isUuid(data.parentRevisionId))
        && data.updatedAt is timestamp
        && data.syncedAt == request.time
        && data.deleted is bool
        // isValidContent reads all 12 content fields, so the count leaves room for no other.
        && (data.deleted ? contentKeys.size() == 0 : contentKeys.size() == 12 && isValidContent(data));
    }

    // The limits are those of domain/journal/limits.ts.
    function isValidContent(data) {
      return isOptionalText(data.speciesId, 200)
        && isText(data.speciesText, 200)
        && data.foundAt is string
        && data.foundAt.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}[.][0-9]{3}Z')
        && data.utcOffsetMinutes is int && isInRange(data.utcOffsetMinutes, -1080, 1080)
        && ((data.lat == null && data.lon == null)
          || (isInRange(data.lat, -90, 90) && isInRange(data.lon, -180, 180)))
        && isOptionalText(data.forestId, 200)
        && isOptionalText(data.forestName, 500)
        && data.quantity is int && isInRange(data.quantity, 0, 999)
        && isText(data.notes, 2000)
        && isOptionalText(data.identificationId, 200)
        && areValidPhotoPaths(data.photoPaths, 'journal/' + data.id + '/' + getUuidPattern() + '[.]jpg');
    }

    // Rules have no loops.
    function areValidPhotoPaths(paths, pattern) {
      return paths is list
        && paths.size() <= 6
        && (paths.size() < 1 || paths[0].matches(pattern))
        && (paths.size() < 2 || paths[1].matches(pattern))
        && (paths.size() < 3 || paths[2].matches(pattern))
        && (paths.size() < 4 || paths[3].matches(pattern))
        && (paths.size() < 5 || paths[4].matches(pattern))
        && (paths.size() < 6 || paths[5].matches(pattern));
    }
  }
}
