import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The package's default typings omit its React Native export.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
