import { getSharedServices } from '@/test/support/emulatorServices';

export async function listUploadPaths(user, kind = 'identify') {
  const records = await getSharedServices().firestore.collection(`users/${user.uid}/photos`).get();
  return records.docs
    .map(({ id }) => id.replaceAll('_', '/'))
    .filter((path) => path.startsWith(kind));
}

export async function listServerEntries(user) {
  const entries = await getSharedServices().firestore.collection(`users/${user.uid}/entries`).get();
  return entries.docs.map((entry) => entry.data());
}
