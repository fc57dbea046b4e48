import { fillSlots } from '../photoSlots';

const [FIRST, SECOND] = ['first', 'second'].map((fileKey) => ({ fileKey, takenAt: '' }));

test('fills the selected slot first', () => {
  expect(fillSlots({}, [FIRST, SECOND], 'stemBase')).toEqual({ stemBase: FIRST, cap: SECOND });
});

test('keeps the photo of a selected slot that is already filled', () => {
  expect(fillSlots({ cap: FIRST }, [SECOND], 'cap')).toEqual({ cap: FIRST, underside: SECOND });
});
