import { act, renderHook } from '@testing-library/react-native';

import { ServicesContext } from '@/context/ServicesContext';
import { useTemporaryFileCleanup } from '@/hooks/account/useTemporaryFileCleanup';
import { useSessionStore } from '@/stores/sessionStore';

jest.mock('@/firebase/auth', () => ({}));

function renderSignedInCleanup() {
  const photoFiles = { removeTemporaryFiles: jest.fn(async () => undefined) };
  useSessionStore.setState({ status: 'signedIn', user: { uid: 'owner', email: '' } });
  renderHook(useTemporaryFileCleanup, {
    wrapper: ({ children }) => <ServicesContext value={{ photoFiles }}>{children}</ServicesContext>,
  });
  return photoFiles;
}

test('the temporary files stay during a session', () => {
  expect(renderSignedInCleanup().removeTemporaryFiles).not.toHaveBeenCalled();
});

test('the end of a session removes the temporary files', async () => {
  const photoFiles = renderSignedInCleanup();

  await act(async () => useSessionStore.setState({ status: 'guest', user: null }));

  expect(photoFiles.removeTemporaryFiles).toHaveBeenCalledTimes(1);
});
