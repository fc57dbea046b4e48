import AsyncStorage from '@react-native-async-storage/async-storage';

import { yieldToEventLoop } from '@/domain/time/eventLoop';
import { createCarMark, createSavedForest } from '@/test/support/savedForestFactory';

import { removeAccountRows } from '../accountDeletion';
import { carMarkStore, setCarMark } from '../carMarkStore';
import { hasGuestLocations, migrateGuestData } from '../guestData';
import {
  removeSavedForest,
  savedForestStore,
  saveForest,
  updateSavedWeather,
} from '../savedForestStore';
import { useSessionStore } from '../sessionStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@/firebase/auth', () => ({}));

const CAR_MARK_KEY = 'account/anna/carMark';

async function switchAccount(uid) {
  useSessionStore.setState({ status: uid ? 'signedIn' : 'guest', user: uid && { uid } });
  await yieldToEventLoop();
}

function getData(store) {
  return store.useStore.getState().data;
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await switchAccount(null);
  await switchAccount('anna');
});

test('simultaneous saves keep both forests', async () => {
  await Promise.all(['a', 'b'].map((id) => saveForest(createSavedForest({ id }))));
  expect(getData(savedForestStore)).toHaveLength(2);
});

test('removing a forest keeps the others', async () => {
  await saveForest(createSavedForest({ id: 'a' }));
  await saveForest(createSavedForest({ id: 'b' }));
  await removeSavedForest('a');
  expect(getData(savedForestStore)).toMatchObject([{ forest: { id: 'b' } }]);
});

test('a refresh with the stored weather does not trigger a rescore', async () => {
  const saved = createSavedForest();
  await saveForest(saved);
  const previousData = getData(savedForestStore);
  await updateSavedWeather({ [saved.weather.cellKey]: { ...saved.weather } });
  expect(getData(savedForestStore)).toBe(previousData);
});

test('a failed read rejects the update and keeps the row', async () => {
  await saveForest(createSavedForest({ id: 'a' }));
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(saveForest(createSavedForest({ id: 'b' }))).rejects.toThrow('disk I/O error');
  await savedForestStore.reloadData();
  expect(getData(savedForestStore)).toMatchObject([{ forest: { id: 'a' } }]);
});

describe('a corrupt row', () => {
  test.each(['{"version":1,"da', 'null', '{"version":1}', '{"version":2,"data":{}}'])(
    'does not block marking the car: %s',
    async (row) => {
      await AsyncStorage.setItem(CAR_MARK_KEY, row);
      await setCarMark(createCarMark());
      await carMarkStore.reloadData();
      expect(getData(carMarkStore)).toEqual(createCarMark());
    },
  );

  test('loads with the status "error"', async () => {
    await AsyncStorage.setItem(CAR_MARK_KEY, '{');
    await carMarkStore.reloadData();
    expect(carMarkStore.useStore.getState().status).toBe('error');
  });

  test('is copied before it is replaced', async () => {
    await AsyncStorage.setItem(CAR_MARK_KEY, '{');
    await setCarMark(createCarMark());
    expect(await AsyncStorage.getItem(`${CAR_MARK_KEY}/corrupt`)).toBe('{');
  });

  test("does not block adopting the guest's other rows", async () => {
    await switchAccount(null);
    await saveForest(createSavedForest());
    await AsyncStorage.setItem('account/guest/carMark', '{');
    await switchAccount('anna');
    expect(await hasGuestLocations()).toBe(true);
    await migrateGuestData();
    expect(getData(savedForestStore)).toHaveLength(1);
  });
});

describe('accounts', () => {
  test("an account switch clears the previous account's data synchronously", async () => {
    await setCarMark(createCarMark());
    useSessionStore.setState({ user: { uid: 'ben' } });
    expect(getData(carMarkStore)).toBeNull();
  });

  test("signing in does not adopt the guest's forests", async () => {
    await switchAccount(null);
    await saveForest(createSavedForest());
    await switchAccount('anna');
    expect(getData(savedForestStore)).toEqual([]);
  });

  test("adopting adds the guest's forests to the account's", async () => {
    await saveForest(createSavedForest({ id: 'own' }));
    await switchAccount(null);
    await saveForest(createSavedForest({ id: 'guest' }));
    await switchAccount('anna');
    await migrateGuestData();
    expect(getData(savedForestStore).map(({ forest }) => forest.id)).toEqual(['own', 'guest']);
  });

  test('deleting an account removes its rows and their corrupt copies', async () => {
    await AsyncStorage.setItem(CAR_MARK_KEY, '{');
    await setCarMark(createCarMark());
    await saveForest(createSavedForest());
    await removeAccountRows('anna');
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
