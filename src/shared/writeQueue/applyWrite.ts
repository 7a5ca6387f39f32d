/**
 * What each write does to each resource. Applying a write twice equals applying
 * it once, because a refetch may already include a write that is still queued.
 */
import type {
  Drive,
  ExposureCompletion,
  Profile,
  SavedPlace,
} from '../api/types';
import type { Write } from './Write';

export function applyWriteToProfile(profile: Profile, write: Write): Profile {
  return write.type === 'update_profile'
    ? { ...profile, ...write.changes }
    : profile;
}

export function applyWriteToPlaces(
  places: SavedPlace[],
  write: Write,
): SavedPlace[] {
  switch (write.type) {
    case 'create_place':
      return places.some(place => place.id === write.place.id)
        ? places
        : [...places, write.place];
    case 'rename_place':
      return places.map(place =>
        place.id === write.id ? { ...place, label: write.label } : place,
      );
    case 'delete_place':
      return places.filter(place => place.id !== write.id);
    default:
      return places;
  }
}

/** The result is unsorted. */
export function applyWriteToDrives(drives: Drive[], write: Write): Drive[] {
  switch (write.type) {
    case 'save_drive':
      return [write.drive, ...drives.filter(({ id }) => id !== write.drive.id)];
    case 'delete_drive':
      return drives.filter(({ id }) => id !== write.id);
    default:
      return drives;
  }
}

/** For a practice drive, `completed` includes the minimum distance driven. */
function getExposureCompletion(drive: Drive): ExposureCompletion | null {
  return drive.exposure_level !== null && drive.completed
    ? { level: drive.exposure_level, drive_id: drive.id }
    : null;
}

/** Deleting a drive does not take back its completion. */
export function applyWriteToCompletions(
  completions: ExposureCompletion[],
  write: Write,
): ExposureCompletion[] {
  const completion =
    write.type === 'save_drive' ? getExposureCompletion(write.drive) : null;
  if (
    !completion ||
    completions.some(({ drive_id }) => drive_id === completion.drive_id)
  ) {
    return completions;
  }
  return [...completions, completion];
}
