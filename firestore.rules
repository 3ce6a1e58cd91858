rules_version = '2';

// docs/data-and-rules.md describes the collections. The limits repeat domain/limits.ts.
//
// A condition that raises an error does not allow the request. Reading a missing key, a missing document or a
// guest's `request.auth.uid` raises one, as does an operand of the wrong type. So `hasOnly` plus one condition
// on each field checks the exact keys and their types.
service cloud.firestore {
  match /databases/{database}/documents {

    // Documents

    function getPath(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    function getData(collection, id) {
      return get(getPath(collection, id)).data;
    }

    function getDataAfter(collection, id) {
      return getAfter(getPath(collection, id)).data;
    }

    function joinIds(first, second) {
      return first + '_' + second;
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    // Values

    // Text is measured with a pattern because `.` matches one code point, while `size()` counts an emoji as two.
    function isLine(text, min, max) {
      return text.matches('.{' + string(min) + ',' + string(max) + '}');
    }

    function isParagraphs(text, min, max) {
      return text.matches('(?s).{' + string(min) + ',' + string(max) + '}');
    }

    function isId(id) {
      return id.matches('[A-Za-z0-9-]{1,64}');
    }

    function isMediaUrl(url) {
      return isParagraphs(url, 1, 500);
    }

    function isInRange(value, min, max) {
      return value >= min && value <= max;
    }

    function isSafeInteger(value) {
      return value is int && isInRange(value, -9007199254740991, 9007199254740991);
    }

    function hasImageFields(image) {
      return isMediaUrl(image.url)
        && isMediaUrl(image.thumbnailUrl)
        && isSafeInteger(image.width) && image.width > 0
        && isSafeInteger(image.height) && image.height > 0;
    }

    // Callers

    function isCaller(userId) {
      return userId == request.auth.uid;
    }

    // Decides by the id alone, so that it also holds for a missing document.
    function hasCallerPrefix(id) {
      return isCaller(id.split('_')[0]);
    }

    // Reads the profile, because token claims stay stale for an hour. Server fields are absent just after sign-up.
    function isActive() {
      let user = getData('users', request.auth.uid);
      return user.get('banned', false) == false && user.get('deletionRequestedAt', null) == null;
    }

    function isModerator() {
      return getData('users', request.auth.uid).get('role', 'user') == 'moderator' && isActive();
    }

    function isSigningUp() {
      let userPath = getPath('users', request.auth.uid);
      return !exists(userPath) && existsAfter(userPath);
    }

    function isPublic(user) {
      return user.get('isPublic', true);
    }

    function hasBlocked(ownerId, blockedId) {
      return exists(getPath('blocks', joinIds(ownerId, blockedId)));
    }

    function isPublished(place) {
      return place.status == 'published';
    }

    function canReadPlace(place) {
      return isPublished(place) || isCaller(place.ownerId) || isModerator();
    }

    // Accounts

    match /users/{userId} {
      function hasProfileFields(user) {
        return isLine(user.displayName, 1, 50)
          && isParagraphs(user.bio, 0, 300)
          && (user.avatarUrl == null || isMediaUrl(user.avatarUrl));
      }

      function isNewUser(user) {
        return user.keys().hasOnly(['handle', 'displayName', 'bio', 'avatarUrl', 'rulesAcceptedAt', 'createdAt'])
          && hasProfileFields(user)
          && user.rulesAcceptedAt == request.time
          && user.createdAt == request.time
          && user.handle.matches('[a-z0-9_]{3,20}')
          && getDataAfter('handles', user.handle).userId == userId;
      }

      allow get: if resource == null || isPublic(resource.data) || isCaller(userId) || isModerator();
      // Not `isPublic()`: its default would also admit a query that has no `isPublic` filter.
      allow list: if resource.data.isPublic == true && request.query.limit <= 100;
      allow create: if isCaller(userId) && isId(userId) && isNewUser(request.resource.data);
      allow update: if isCaller(userId)
        && isActive()
        && changesOnly(['displayName', 'bio', 'avatarUrl'])
        && hasProfileFields(request.resource.data);

      match /feed/{placeId} {
        allow read: if isCaller(userId);
      }

      match /activity/{activityId} {
        allow read: if isCaller(userId);
      }
    }

    match /handles/{handle} {
      allow get: if true;
      // The rule of the new user checks the value of `userId`.
      allow create: if request.resource.data.keys().hasOnly(['userId'])
        && isSigningUp()
        && getDataAfter('users', request.auth.uid).handle == handle;
    }

    // Places

    match /places/{placeId} {
      function listEditableKeys() {
        return [
          'title', 'titleFolded', 'story', 'category', 'tags', 'lat', 'lng', 'geohash',
          'city', 'isNearCity', 'area', 'country', 'cover', 'photoCount', 'updatedAt'
        ];
      }

      function isTagOrAbsent(tags, index) {
        return tags.size() <= index || isLine(tags[index], 1, 24);
      }

      function isTagList(tags) {
        return tags.size() <= 5
          && tags.toSet().size() == tags.size()
          && isTagOrAbsent(tags, 0)
          && isTagOrAbsent(tags, 1)
          && isTagOrAbsent(tags, 2)
          && isTagOrAbsent(tags, 3)
          && isTagOrAbsent(tags, 4);
      }

      // Folding expands one character to at most 18. The server corrects a wrong `titleFolded` or `geohash`.
      function hasEditableFields(place) {
        return isLine(place.title, 3, 80)
          && place.titleFolded is string && place.titleFolded.size() <= 1500
          && isParagraphs(place.story, 20, 1000)
          && place.category in ['nature', 'cafe_bar', 'stay', 'story_spot', 'corner']
          && isTagList(place.tags)
          && isInRange(place.lat, -85, 85)
          && isInRange(place.lng, -180, 180)
          && place.geohash.matches('[0-9b-hjkmnp-z]{10}')
          && isLine(place.city, 0, 80)
          && place.isNearCity is bool
          && isLine(place.area, 0, 160)
          && place.country.matches('[A-Z]{2}')
          && place.cover.keys().hasOnly(['url', 'thumbnailUrl', 'width', 'height'])
          && hasImageFields(place.cover)
          && place.photoCount is int && isInRange(place.photoCount, 1, 5)
          && place.updatedAt == request.time;
      }

      // The quota names one place a request, so a batch cannot pass several places on one increment.
      // The quota's rule checks that the caller is active and that `lastPlaceId` is a valid id.
      function isCountedInQuota() {
        let quota = getDataAfter('quotas', request.auth.uid);
        return quota.lastPlaceId == placeId && quota.updatedAt == request.time;
      }

      function isNewPlace(place) {
        return isCaller(place.ownerId)
          && place.keys().hasOnly(listEditableKeys().concat(['ownerId', 'status', 'createdAt']))
          && isPublished(place)
          && place.createdAt == request.time
          && hasEditableFields(place);
      }

      function isDeletion(place) {
        return place.status == 'deleted' && place.updatedAt == request.time && changesOnly(['status', 'updatedAt']);
      }

      function isEdit(place) {
        return changesOnly(listEditableKeys()) && hasEditableFields(place);
      }

      allow get: if resource == null || canReadPlace(resource.data);
      allow list: if canReadPlace(resource.data);
      allow create: if isCountedInQuota() && isNewPlace(request.resource.data);
      allow update: if isCaller(resource.data.ownerId)
        && isActive()
        && resource.data.status in ['published', 'hidden']
        && (isDeletion(request.resource.data) || isEdit(request.resource.data));

      // No collection group rule matches notes, so nobody can list them by author.
      match /notes/{authorId} {
        allow read: if canReadPlace(getData('places', placeId));
      }
    }

    match /photos/{photoId} {
      // True only when the same request writes the place, whose rule checks that the caller is active.
      function isWrittenByCaller(place) {
        return isCaller(place.ownerId) && place.updatedAt == request.time;
      }

      function isPhoto(photo) {
        let place = getDataAfter('places', photo.placeId);
        return isCaller(photo.ownerId)
          && photo.keys().hasOnly(['ownerId', 'placeId', 'order', 'url', 'thumbnailUrl', 'width', 'height'])
          && isWrittenByCaller(place)
          && photo.order is int && photo.order >= 0 && photo.order < place.photoCount
          && photoId == joinIds(photo.placeId, string(photo.order))
          && hasImageFields(photo);
      }

      function isRemovedFromPlace() {
        let idParts = photoId.split('_');
        let place = getDataAfter('places', idParts[0]);
        return isWrittenByCaller(place) && int(idParts[1]) >= place.photoCount;
      }

      allow read: if canReadPlace(getData('places', resource.data.placeId));
      allow create, update: if isPhoto(request.resource.data);
      allow delete: if isRemovedFromPlace();
    }

    match /quotas/{userId} {
      function startsWindow(quota) {
        return quota.windowStartedAt == request.time
          && quota.placeCount == 1
          && (resource == null || request.time >= resource.data.windowStartedAt + duration.value(24, 'h'));
      }

      function continuesWindow(quota) {
        return quota.windowStartedAt == resource.data.windowStartedAt
          && quota.placeCount == resource.data.placeCount + 1
          && quota.placeCount <= 20;
      }

      function isQuota(quota) {
        return quota.keys().hasOnly(['windowStartedAt', 'placeCount', 'lastPlaceId', 'updatedAt'])
          && isId(quota.lastPlaceId)
          && quota.updatedAt == request.time
          && (startsWindow(quota) || continuesWindow(quota));
      }

      allow get: if isCaller(userId);
      allow create, update: if isCaller(userId) && isActive() && isQuota(request.resource.data);
    }

    match /mapCells/{cellId} {
      allow get: if true;
    }

    // Saved places

    match /collections/{collectionId} {
      function hasDefaultId() {
        return collectionId == joinIds(request.auth.uid, 'default');
      }

      function isCollection(collection) {
        let idSuffix = collectionId.split('_')[1];
        return isCaller(collection.ownerId)
          && collection.keys().hasOnly(['ownerId', 'name', 'isDefault', 'order'])
          && collectionId == joinIds(collection.ownerId, idSuffix)
          && isId(idSuffix)
          && isLine(collection.name, 1, 40)
          && collection.isDefault == hasDefaultId()
          && (!hasDefaultId() || collection.name == 'Want to go')
          && isSafeInteger(collection.order);
      }

      allow get: if hasCallerPrefix(collectionId);
      allow list: if isCaller(resource.data.ownerId);
      allow create: if hasDefaultId() && isSigningUp() && isCollection(request.resource.data);
      allow create, update: if isActive() && isCollection(request.resource.data);
      allow delete: if hasCallerPrefix(collectionId) && isActive() && !hasDefaultId();
    }

    match /savedPlaces/{saveId} {
      function isNewSave(save) {
        return isCaller(save.ownerId)
          && save.keys().hasOnly(['ownerId', 'collectionId', 'placeId', 'order', 'savedAt'])
          && saveId == joinIds(save.collectionId, save.placeId)
          && isSafeInteger(save.order)
          && save.savedAt == request.time
          && isCaller(getDataAfter('collections', save.collectionId).ownerId)
          && isPublished(getData('places', save.placeId));
      }

      function isRepeatedOrReordered(save) {
        return changesOnly(['order', 'savedAt'])
          && isSafeInteger(save.order)
          && (save.savedAt == request.time || save.savedAt == resource.data.savedAt);
      }

      allow get: if hasCallerPrefix(saveId);
      allow list: if isCaller(resource.data.ownerId);
      allow create: if isActive() && isNewSave(request.resource.data);
      allow update: if hasCallerPrefix(saveId) && isActive() && isRepeatedOrReordered(request.resource.data);
      allow delete: if hasCallerPrefix(saveId) && isActive();
    }

    // People

    match /follows/{followId} {
      function isFollow(follow) {
        return isCaller(follow.followerId)
          && follow.keys().hasOnly(['followerId', 'followeeId', 'createdAt'])
          && followId == joinIds(follow.followerId, follow.followeeId)
          && follow.followeeId != follow.followerId
          && follow.createdAt == request.time
          && isPublic(getData('users', follow.followeeId))
          && !hasBlocked(follow.followerId, follow.followeeId)
          && !hasBlocked(follow.followeeId, follow.followerId);
      }

      allow read: if true;
      allow create, update: if isActive() && isFollow(request.resource.data);
      allow delete: if hasCallerPrefix(followId) && isActive();
    }

    match /blocks/{blockId} {
      function isBlock(block) {
        return isCaller(block.ownerId)
          && block.keys().hasOnly(['ownerId', 'blockedId', 'createdAt'])
          && blockId == joinIds(block.ownerId, block.blockedId)
          && isId(block.blockedId)
          && block.blockedId != block.ownerId
          && block.createdAt == request.time;
      }

      allow get: if hasCallerPrefix(blockId);
      allow list: if isCaller(resource.data.ownerId);
      allow create, update: if isActive() && isBlock(request.resource.data);
      allow delete: if hasCallerPrefix(blockId) && isActive();
    }

    match /visits/{visitId} {
      function canShareVisit(visit, place) {
        return visit.verdict in ['still_there', 'gone'] && !hasBlocked(place.ownerId, visit.ownerId);
      }

      function isVisit(visit) {
        let place = getData('places', visit.placeId);
        return isCaller(visit.ownerId)
          && visit.keys().hasOnly(['ownerId', 'placeId', 'verdict', 'note', 'visitedAt'])
          && visitId == joinIds(visit.ownerId, visit.placeId)
          && isParagraphs(visit.note, 0, 280)
          && visit.visitedAt == request.time
          && isPublished(place)
          && (visit.verdict == null || canShareVisit(visit, place));
      }

      allow get: if hasCallerPrefix(visitId);
      allow list: if isCaller(resource.data.ownerId);
      allow create, update: if isActive() && isVisit(request.resource.data);
      allow delete: if hasCallerPrefix(visitId) && isActive();
    }

    match /readMarks/{userId} {
      function isReadMark(mark) {
        return mark.keys().hasOnly(['ownerId', 'activityReadAt'])
          && mark.ownerId == userId
          && mark.activityReadAt <= request.time;
      }

      allow get: if isCaller(userId);
      allow list: if isCaller(resource.data.ownerId);
      allow create, update: if isCaller(userId) && isActive() && isReadMark(request.resource.data);
    }

    // Moderation

    match /reports/{reportId} {
      function canReportPlace(placeId) {
        return getData('places', placeId).ownerId != request.auth.uid;
      }

      function canReportUser(userId) {
        return userId != request.auth.uid && exists(getPath('users', userId));
      }

      // `noteId` is `{authorId}_{placeId}`.
      function canReportNote(noteId) {
        let idParts = noteId.split('_');
        return idParts.size() == 2
          && idParts[0] != request.auth.uid
          && exists(/databases/$(database)/documents/places/$(idParts[1])/notes/$(idParts[0]));
      }

      function canReportTarget(targetType, targetId) {
        return (targetType == 'place' && canReportPlace(targetId))
          || (targetType == 'user' && canReportUser(targetId))
          || (targetType == 'note' && canReportNote(targetId));
      }

      function isReport(report) {
        return isCaller(report.reporterId)
          && report.keys().hasOnly(['reporterId', 'targetType', 'targetId', 'reason', 'note', 'status', 'createdAt'])
          && reportId == joinIds(report.reporterId, joinIds(report.targetType, report.targetId))
          && report.reason in ['wrong_location', 'private_property', 'unsafe', 'spam', 'offensive', 'other']
          && isParagraphs(report.note, 0, 500)
          && report.status == 'open'
          && report.createdAt == request.time
          && canReportTarget(report.targetType, report.targetId);
      }

      allow get: if hasCallerPrefix(reportId) || isModerator();
      allow list: if isCaller(resource.data.reporterId) || isModerator();
      allow create: if isActive() && isReport(request.resource.data);
    }

    match /moderationCases/{caseId} {
      allow read: if isModerator();
    }

    match /moderationLog/{entryId} {
      allow read: if isModerator();
    }

    match /feedback/{feedbackId} {
      allow read: if isModerator();
    }
  }
}
