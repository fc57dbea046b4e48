import { router } from 'expo-router';

import { openAlert } from '../openAlert';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

test('a season alert opens the species', () => {
  openAlert({ kind: 'season', species: { id: 'boletus-edulis' } });
  expect(router.navigate).toHaveBeenLastCalledWith({
    pathname: '/species/[id]',
    params: { id: 'boletus-edulis' },
  });
});

test('a deletion that fails to sync opens the journal', () => {
  openAlert({ kind: 'syncFailure', entry: null });
  expect(router.navigate).toHaveBeenLastCalledWith('/journal');
});
