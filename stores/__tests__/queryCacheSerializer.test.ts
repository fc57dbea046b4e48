import { MAX_CACHE_BYTES, serializeQueryCache } from '../queryCacheSerializer';

/** 20 queries of 180 kB each in three-byte characters; query N was updated at time N. */
const OVERSIZED_CLIENT = {
  buster: '1',
  timestamp: 0,
  clientState: {
    mutations: [],
    queries: Array.from({ length: 20 }, (_, index) => ({
      queryKey: [index],
      state: { dataUpdatedAt: index, data: '森'.repeat(60_000) },
    })),
  },
};

test('the serialized cache stays within MAX_CACHE_BYTES', () => {
  expect(Buffer.byteLength(serializeQueryCache(OVERSIZED_CLIENT))).toBeLessThanOrEqual(
    MAX_CACHE_BYTES,
  );
});

test('the oldest queries are dropped first', () => {
  const { queries } = JSON.parse(serializeQueryCache(OVERSIZED_CLIENT)).clientState;
  expect(queries.map(({ queryKey }) => queryKey[0])).toEqual([19, 18, 17, 16, 15, 14, 13, 12]);
});
