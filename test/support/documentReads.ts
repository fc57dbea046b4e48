/** Counts the documents that `firestore` fetches by id. The search runs no queries. */
export function countDocumentReads(firestore) {
  const counter = { documentCount: 0 };
  const getAll = firestore.getAll.bind(firestore);
  firestore.getAll = (...references) => {
    counter.documentCount += references.length;
    return getAll(...references);
  };
  return counter;
}
