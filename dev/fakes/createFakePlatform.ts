import type { PlatformServices } from '../../src/platform/PlatformServices';
import type { DevServerClient } from './devServerClient';
import { createFakeAppleSignIn } from './fakeAppleSignIn';
import { createFakeAudio, createFakeAudioFocus } from './fakeAudio';
import { createFakeBilling } from './fakeBilling';
import { createFakeClock } from './fakeClock';
import {
  createFakeBackgroundTask,
  createFakeCrashReporter,
  createFakeDocumentPicker,
  createFakeFileExporter,
  createFakeKeepAwake,
} from './fakeDevice';
import {
  createFakeLocationPermissions,
  createFakeLocationProvider,
} from './fakeLocation';
import { FakeMapView } from './FakeMapView';
import {
  createFakeNetwork,
  createUnconnectedWebSocket,
  type Transport,
} from './fakeNetwork';
import { createFakeStorage } from './fakeStorage';

type Issuer = Pick<
  DevServerClient,
  'issuePurchaseProof' | 'issueAppleCredential'
>;

interface Options
  extends
    Partial<Transport>,
    Partial<
      Pick<PlatformServices, 'apiBaseUrl' | 'keyValueStorage' | 'secureStorage'>
    > {
  startTimeMs?: number;
  /** Signs purchase proofs and Apple tokens. No server accepts the default's. */
  issuer?: Issuer;
}

const unsignedIssuer: Issuer = {
  issuePurchaseProof: async (productId, accountId) => ({
    store: 'app_store',
    proof: `${productId}:${accountId}`,
  }),
  issueAppleCredential: async nonce => ({
    identityToken: 'unsigned-identity-token',
    authorizationCode: 'unsigned-authorization-code',
    nonce,
  }),
};

async function rejectRequest(request: Request): Promise<Response> {
  throw new TypeError(`No fetch option was given for ${request.url}`);
}

/** Every service as a fake, each with its controls. Nothing reaches a device or a network. */
export function createFakePlatform({
  apiBaseUrl = 'http://api.test',
  fetch = rejectRequest,
  createWebSocket = createUnconnectedWebSocket,
  keyValueStorage = createFakeStorage(),
  secureStorage = createFakeStorage(),
  startTimeMs,
  issuer = unsignedIssuer,
}: Options = {}) {
  const clock = createFakeClock(startTimeMs);
  const audio = createFakeAudio(clock);
  const network = createFakeNetwork({ fetch, createWebSocket });
  const services = {
    apiBaseUrl,
    fetch: network.fetch,
    createWebSocket: network.createWebSocket,
    appleSignIn: createFakeAppleSignIn(issuer),
    audioFocus: createFakeAudioFocus(),
    audioPlayer: audio.audioPlayer,
    backgroundTask: createFakeBackgroundTask(),
    billing: createFakeBilling(issuer),
    clock,
    crashReporter: createFakeCrashReporter(),
    documentPicker: createFakeDocumentPicker(),
    fileExporter: createFakeFileExporter(),
    keepAwake: createFakeKeepAwake(),
    keyValueStorage,
    locationPermissions: createFakeLocationPermissions(),
    locationProvider: createFakeLocationProvider(),
    networkMonitor: network,
    secureStorage,
    speechSynthesizer: audio.speechSynthesizer,
    MapView: FakeMapView,
  } satisfies PlatformServices;
  return { ...services, audio };
}

export type FakePlatform = ReturnType<typeof createFakePlatform>;
