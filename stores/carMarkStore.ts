import type { CarMark } from '@/domain/field/carMark';

import { createAccountStore } from './createAccountStore';

export const carMarkStore = createAccountStore<CarMark | null>({
  name: 'carMark',
  version: 1,
  initialData: null,
});

export function useCarMark(): CarMark | null {
  return carMarkStore.useStore((state) => state.data);
}

export function setCarMark(carMark: CarMark | null): Promise<void> {
  return carMarkStore.updateData(() => carMark);
}
