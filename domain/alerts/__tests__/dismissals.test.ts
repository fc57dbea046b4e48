import { MAX_DISMISSALS, mergeDismissals } from '@/domain/alerts/dismissals';

test('drops the oldest event beyond MAX_DISMISSALS', () => {
  const eventIds = Array.from({ length: MAX_DISMISSALS }, (_, index) => `event-${index}`);
  const merged = mergeDismissals(
    { endDates: {}, eventIds },
    { endDates: {}, eventIds: ['newest'] },
  );
  expect(merged.eventIds).toEqual([...eventIds.slice(1), 'newest']);
});

test('a newer end date replaces the older one of the same alert', () => {
  const merged = mergeDismissals(
    { endDates: { first: '2026-10-10', second: '2026-10-10' }, eventIds: [] },
    { endDates: { first: '2026-10-20' }, eventIds: [] },
  );
  expect(merged.endDates).toEqual({ first: '2026-10-20', second: '2026-10-10' });
});
