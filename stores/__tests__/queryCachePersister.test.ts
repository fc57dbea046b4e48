import { createQueryCachePersister } from '../queryCachePersister';

function createClient(dataUpdatedAt, fetchStatus = 'idle') {
  const query = { queryHash: 'search', state: { data: 'forests', dataUpdatedAt, fetchStatus } };
  return { buster: '1', timestamp: 1, clientState: { mutations: [], queries: [query] } };
}

function createStorage() {
  const rows = new Map();
  return {
    getItem: async (key) => rows.get(key),
    setItem: jest.fn(async (key, value) => rows.set(key, value)),
  };
}

afterEach(() => jest.useRealTimers());

test('an event that changes no data causes no write', async () => {
  const storage = createStorage();
  const persister = createQueryCachePersister(storage);
  await persister.persistClient(createClient(1));

  await persister.persistClient(createClient(1, 'fetching'));

  expect(storage.setItem).toHaveBeenCalledTimes(1);
});

test('new data is written while timers are stopped', async () => {
  jest.useFakeTimers();
  const storage = createStorage();
  const persister = createQueryCachePersister(storage);
  await persister.persistClient(createClient(1));

  await persister.persistClient(createClient(2));

  expect(storage.setItem).toHaveBeenCalledTimes(2);
});

test('the last of several concurrent calls resolves after its data is written', async () => {
  const persister = createQueryCachePersister(createStorage());
  void persister.persistClient(createClient(1));
  void persister.persistClient(createClient(2));

  await persister.persistClient(createClient(3));

  const { clientState } = await persister.restoreClient();
  expect(clientState.queries[0].state.dataUpdatedAt).toBe(3);
});
