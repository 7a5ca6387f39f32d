import {
  generateEmailAddress,
  requestSignInCode,
  waitForSignInCode,
} from './account';

const WORKER_START_TIMEOUT_MS = 180_000;

/** `/health` does not cover the Celery worker, which may still be starting when the API is up. */
export default async function waitForWorker() {
  const email = generateEmailAddress();
  await requestSignInCode(email);
  await waitForSignInCode(email, WORKER_START_TIMEOUT_MS);
}
