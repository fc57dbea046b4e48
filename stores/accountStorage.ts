export function getAccountId(uid: string | null): string {
  return uid ?? 'guest';
}

/** Every per-account AsyncStorage key shares one prefix, so that an account can be erased whole. */
export function getAccountKey(uid: string | null, name: string): string {
  return `account/${getAccountId(uid)}/${name}`;
}
