import { identifyCaller } from '../caller';

function createRequest(forwardedFor, auth = undefined) {
  const headers = { 'x-forwarded-for': forwardedFor };
  return { auth, rawRequest: { headers, socket: { remoteAddress: '192.0.2.1' } } };
}

function getGuestId(forwardedFor) {
  return identifyCaller(createRequest(forwardedFor)).id;
}

test('a signed-in user is the same caller from any address', () => {
  const auth = { uid: 'forager' };
  const { id } = identifyCaller(createRequest('203.0.113.7', auth));
  expect(identifyCaller(createRequest('203.0.113.8', auth))).toEqual({ id, isSignedIn: true });
});

test('a guest is identified by a hash', () => {
  expect(identifyCaller(createRequest('203.0.113.7'))).toEqual({
    id: expect.stringMatching(/^[0-9a-f]{32}$/),
    isSignedIn: false,
  });
});

test.each([
  ['client-supplied X-Forwarded-For entries', '198.51.100.1, x, 203.0.113.7', '203.0.113.7'],
  ['the IPv4-mapped notation', '::ffff:203.0.113.7', '203.0.113.7'],
  ['the IPv6 interface identifier', '2001:DB8:0:0:1:2:3:4', '2001:db8::9'],
])('the guest id ignores %s', (_, firstHeader, secondHeader) => {
  expect(getGuestId(firstHeader)).toBe(getGuestId(secondHeader));
});

test.each([
  ['203.0.113.7', '203.0.113.8'],
  ['2001:db8:0:1::1', '2001:db8:0:2::1'],
])('%s and %s are different guests', (firstAddress, secondAddress) => {
  expect(getGuestId(firstAddress)).not.toBe(getGuestId(secondAddress));
});

test('the socket address is used without X-Forwarded-For', () => {
  expect(getGuestId(undefined)).toBe(getGuestId('192.0.2.1'));
});
