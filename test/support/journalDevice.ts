import { randomUUID } from 'node:crypto';

import { getAccountKey } from '@/stores/accountStorage';
import { openJournal } from '@/sync/openJournal';

import { createEntryInput } from './entryFactory';
import { createMemoryPhotoFiles } from './memoryPhotoFiles';
import { createMemoryStorage } from './memoryStorage';

/** Interceptors receive a method's name and a function that performs the call. */
export const forwardCall = (_method, performCall) => performCall();

export async function rejectCall(method) {
  throw new Error(`Injected failure in method=${method}`);
}

function interceptMethods(methods, getTarget, getInterceptor) {
  return Object.fromEntries(
    methods.map((method) => [
      method,
      (...parameters) => {
        const target = getTarget();
        return getInterceptor()(method, () => target[method](...parameters));
      },
    ]),
  );
}

/** A phone: storage and files that survive a restart, with injectable network and disk faults. */
export class JournalDevice {
  storage = createMemoryStorage();
  photoFiles = createMemoryPhotoFiles();
  interceptNetwork = forwardCall;
  interceptDisk = forwardCall;
  clockSkewMs = 0;
  isMetered = false;
  signedInUserId = null;
  journal = null;
  backend;

  /** `backend` has a `clock`, and `getAccount(userId)` with a `server` and a `mediaStore`. */
  constructor(backend) {
    this.backend = backend;
  }

  async signIn(userId) {
    await this.journal?.close();
    this.signedInUserId = userId;
    this.journal = await openJournal({
      userId,
      keyPrefix: getAccountKey(userId, 'journal'),
      storage: this.connectDisk(this.storage),
      photoFiles: this.connectDisk(this.photoFiles),
      server: this.connectServer(userId),
      // Like the real stores, this one acts for whoever is signed in at the time of the call.
      mediaStore: interceptMethods(
        ['put', 'url', 'remove'],
        () => this.backend.getAccount(this.signedInUserId).mediaStore,
        () => this.interceptNetwork,
      ),
      clock: { getTime: () => this.backend.clock.getTime() + this.clockSkewMs },
      createUuid: randomUUID,
      isConnectionMetered: async () => this.isMetered,
      getSignedInUserId: () => this.signedInUserId,
      onChange: () => undefined,
    });
    return this;
  }

  restartApp() {
    return this.signIn(this.signedInUserId);
  }

  runSync() {
    return this.journal.runSync();
  }

  listEntries() {
    return this.journal.getContents().entries;
  }

  getEntry(id) {
    return this.listEntries().find((entry) => entry.id === id);
  }

  /** A picked photo. `contents` can be a string, so that assertions can name the photo. */
  createPhoto(contents) {
    return { kind: 'file', key: this.photoFiles.addDraftFile(Buffer.from(contents)) };
  }

  async addEntry(overrides = {}) {
    const input = createEntryInput(overrides);
    await this.journal.saveEntry(input);
    return input.id;
  }

  editEntry(id, changes, addedPhotos = []) {
    const entry = this.getEntry(id);
    const savedPhotos = entry.photoPaths.map((path) => ({ kind: 'saved', path }));
    return this.journal.saveEntry({
      ...entry,
      photos: [...savedPhotos, ...addedPhotos],
      ...changes,
    });
  }

  async loadPhoto(path) {
    return this.photoFiles.readUri(await this.journal.loadPhotoUri(path));
  }

  async loadPhotoTexts(id) {
    const photos = await Promise.all(
      this.getEntry(id).photoPaths.map((path) => this.loadPhoto(path)),
    );
    return photos.map(String);
  }

  connectDisk(target) {
    const methods = Object.keys(target).filter((key) => typeof target[key] === 'function');
    return interceptMethods(
      methods,
      () => target,
      () => this.interceptDisk,
    );
  }

  connectServer(userId) {
    const { server } = this.backend.getAccount(userId);
    const loadPage = async (requestPage) => {
      const page = await this.interceptNetwork('listChanges', requestPage);
      return { ...page, loadNextPage: page.loadNextPage && (() => loadPage(page.loadNextPage)) };
    };
    return {
      ...interceptMethods(
        Object.keys(server),
        () => server,
        () => this.interceptNetwork,
      ),
      listChanges: (sinceMs) => loadPage(() => server.listChanges(sinceMs)),
    };
  }
}
