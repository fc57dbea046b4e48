const PAGE_SIZE = 20;

function createFakeAccount(clock) {
  const documents = new Map();
  const photos = new Map();

  function createPage(remaining) {
    const page = remaining.slice(0, PAGE_SIZE);
    return {
      revisions: page.map((document) => document.revision),
      lastSyncedAtMs: page.at(-1)?.syncedAtMs ?? null,
      loadNextPage:
        remaining.length > PAGE_SIZE ? async () => createPage(remaining.slice(PAGE_SIZE)) : null,
    };
  }

  function listContents() {
    return [...documents.values()].map(({ revision }) => revision.content).filter(Boolean);
  }

  const server = {
    getServerTime: async () => clock.getTime(),
    getRevision: async (id) => documents.get(id)?.revision ?? null,
    async putRevision({ id, revisionId, updatedAtMs, content }, parentRevisionId) {
      if (documents.has(id) && documents.get(id).revision.revisionId !== parentRevisionId) {
        throw new Error('parentRevisionId is not the stored revision');
      }
      const revision = { id, revisionId, updatedAtMs, content };
      documents.set(id, { revision, syncedAtMs: clock.getTime() });
    },
    async listChanges(sinceMs) {
      const changed = [...documents.values()].filter((document) => document.syncedAtMs >= sinceMs);
      return createPage(changed.sort((first, second) => first.syncedAtMs - second.syncedAtMs));
    },
  };

  const mediaStore = {
    async put(path, bytes) {
      photos.set(path, Buffer.from(bytes));
    },
    async url(path) {
      if (!photos.has(path))
        throw Object.assign(new Error('No photo exists at path'), { code: 'not-found' });
      return `data:image/jpeg;base64,${photos.get(path).toString('base64')}`;
    },
    async remove(path) {
      if (!listContents().some((content) => content.photoPaths.includes(path))) photos.delete(path);
    },
  };

  const listPhotoTexts = () => [...photos.values()].map(String).sort();
  return { server, mediaStore, photos, listContents, listPhotoTexts };
}

/** Firestore, its rules and the photo callables in memory. test/emulator covers the real ones. */
export function createFakeBackend() {
  let timeMs = Date.parse('2026-10-07T12:00:00Z');
  const clock = { getTime: () => timeMs };
  const accounts = new Map();
  return {
    clock,
    advanceTime(durationMs) {
      timeMs += durationMs;
    },
    getAccount(userId) {
      if (!accounts.has(userId)) accounts.set(userId, createFakeAccount(clock));
      return accounts.get(userId);
    },
  };
}
