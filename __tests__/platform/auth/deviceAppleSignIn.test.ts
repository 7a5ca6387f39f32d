import { appleAuth } from '@invertase/react-native-apple-authentication';
import { deviceAppleSignIn } from '../../../src/platform/auth/deviceAppleSignIn';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    Error: { CANCELED: '1001' },
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0 },
    performRequest: jest.fn(),
  },
}));

const CREDENTIAL = {
  identityToken: 'token',
  authorizationCode: 'code',
  nonce: 'raw',
};

test('returns only the fields that the server needs', async () => {
  appleAuth.performRequest.mockResolvedValue({ ...CREDENTIAL, user: 'id' });
  expect(await deviceAppleSignIn.requestCredential()).toEqual(CREDENTIAL);
});

test('resolves to null when the driver cancels', async () => {
  appleAuth.performRequest.mockRejectedValue({ code: '1001' });
  expect(await deviceAppleSignIn.requestCredential()).toBeNull();
});

test('rejects a response with no identity token', async () => {
  appleAuth.performRequest.mockResolvedValue({
    ...CREDENTIAL,
    identityToken: null,
  });
  await expect(deviceAppleSignIn.requestCredential()).rejects.toThrow(
    'identityToken',
  );
});
