import type { Auth } from 'firebase-admin/auth';

/** Logins for the Auth emulator. Two, so that switching accounts on one phone can be tried. */
const SAMPLE_ACCOUNTS = [
  { email: 'anna@example.com', password: 'chanterelle' },
  { email: 'ben@example.com', password: 'penny-bun' },
];

/** Creates the sample accounts that do not exist yet. */
export async function seedAccounts(auth: Auth): Promise<void> {
  for (const account of SAMPLE_ACCOUNTS) {
    const { users } = await auth.getUsers([{ email: account.email }]);
    if (users.length === 0) await auth.createUser(account);
  }
}
