import { hashKey, type QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import type { KeyValueStorage } from '../../platform/storage/KeyValueStorage';
import { createStoredValue } from '../storage/storedValue';
import type { Unsubscribe } from '../types/subscription';
import { getResourceKey, RESOURCES, type Resource } from './accountQueries';
import { cachedEntitlementSchema } from './entitlement';
import {
  driveSchema,
  exposureCompletionSchema,
  profileSchema,
  savedPlaceSchema,
} from './resourceSchemas';

export const CACHE_KEY_PREFIX = 'cache/';

const CACHE_VERSION = 1;

/** Keeps the value under Android's limit of about 2 MB a row. */
const MAX_STORED_PAGE_COUNT = 2;

function takeFirstPages<Page>(pages: Page[]): Page[] {
  return pages.slice(0, MAX_STORED_PAGE_COUNT);
}

const drivePageSchema = z.object({
  items: z.array(driveSchema),
  next_cursor: z.string().nullable(),
});

const schemas: Record<Resource, z.ZodType> = {
  profile: profileSchema,
  entitlement: cachedEntitlementSchema,
  places: z.array(savedPlaceSchema),
  drives: z.object({
    pages: z.array(drivePageSchema).transform(takeFirstPages),
    pageParams: z.array(z.string().nullable()).transform(takeFirstPages),
  }),
  completions: z.array(exposureCompletionSchema),
};

export interface ResourceCache {
  restore(): Promise<void>;
  save(resource: Resource): Promise<void>;
  /** Saves each resource whenever its data changes. */
  start(): Unsubscribe;
}

/** Copies the account's queries to the phone. A failure is reported, and costs a refetch. */
export function createResourceCache(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  reportError: (error: unknown) => void,
): ResourceCache {
  function getStoredResource(resource: Resource) {
    const key = CACHE_KEY_PREFIX + resource;
    return createStoredValue(storage, key, CACHE_VERSION, schemas[resource]);
  }

  async function restoreResource(resource: Resource) {
    const data = await getStoredResource(resource).read().catch(reportError);
    if (data) {
      // Stale from the start, so that its first use refetches it.
      queryClient.setQueryData(getResourceKey(resource), data, {
        updatedAt: 0,
      });
    }
  }

  async function saveResource(resource: Resource) {
    const data = queryClient.getQueryData(getResourceKey(resource));
    const result = schemas[resource].safeParse(data);
    if (result.success) {
      await getStoredResource(resource).write(result.data).catch(reportError);
    }
  }

  return {
    async restore() {
      await Promise.all(RESOURCES.map(restoreResource));
    },
    save: saveResource,
    start: () =>
      queryClient.getQueryCache().subscribe(event => {
        if (event.type !== 'updated' || event.action.type !== 'success') {
          return;
        }
        const resource = RESOURCES.find(
          name => event.query.queryHash === hashKey(getResourceKey(name)),
        );
        if (resource) {
          saveResource(resource);
        }
      }),
  };
}
