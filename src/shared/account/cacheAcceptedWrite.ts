import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { DrivePage } from '../api/types';
import {
  applyWriteToCompletions,
  applyWriteToDrives,
  applyWriteToPlaces,
  applyWriteToProfile,
} from '../writeQueue/applyWrite';
import type { Write } from '../writeQueue/Write';
import {
  getResourceKey,
  type AccountQueries,
  type Resource,
} from './accountQueries';
import type { ResourceCache } from './resourceCache';

const resourcesByWriteType: Record<Write['type'], Resource[]> = {
  update_profile: ['profile'],
  create_place: ['places'],
  rename_place: ['places'],
  delete_place: ['places'],
  save_drive: ['drives', 'completions'],
  delete_drive: ['drives'],
};

type DrivePages = InfiniteData<DrivePage, string | null>;

const EMPTY_DRIVE_PAGES: DrivePages = {
  pages: [{ items: [], next_cursor: null }],
  pageParams: [null],
};

interface Caches {
  queryClient: QueryClient;
  queries: AccountQueries;
  resourceCache: ResourceCache;
}

/** A saved drive moves to the first page, which is always stored. */
function applyWriteToDrivePages(data: DrivePages, write: Write) {
  const laterPageWrite: Write =
    write.type === 'save_drive'
      ? { type: 'delete_drive', id: write.drive.id }
      : write;
  const pages = data.pages.map((page, index) => ({
    ...page,
    items: applyWriteToDrives(page.items, index === 0 ? write : laterPageWrite),
  }));
  return { ...data, pages };
}

function updateResource(
  { queryClient, queries }: Caches,
  resource: Resource,
  write: Write,
) {
  switch (resource) {
    case 'profile':
      return queryClient.setQueryData(
        queries.profile.queryKey,
        profile => profile && applyWriteToProfile(profile, write),
      );
    case 'places':
      return queryClient.setQueryData(queries.places.queryKey, (places = []) =>
        applyWriteToPlaces(places, write),
      );
    case 'drives':
      return queryClient.setQueryData(
        queries.drives.queryKey,
        (data = EMPTY_DRIVE_PAGES) => applyWriteToDrivePages(data, write),
      );
    case 'completions':
      return queryClient.setQueryData(
        queries.completions.queryKey,
        (completions = []) => applyWriteToCompletions(completions, write),
      );
  }
}

/**
 * Puts a write that the server accepted into the cached copies. Call it before
 * the write leaves the queue, so that the change is visible at every moment.
 */
export async function cacheAcceptedWrite(
  caches: Caches,
  write: Write,
): Promise<void> {
  for (const resource of resourcesByWriteType[write.type]) {
    const queryKey = getResourceKey(resource);
    // A fetch that began before the write would overwrite it with older data.
    await caches.queryClient.cancelQueries({ queryKey });
    updateResource(caches, resource, write);
    await caches.resourceCache.save(resource);
    caches.queryClient.invalidateQueries({ queryKey });
  }
}
