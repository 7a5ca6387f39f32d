import { applyWriteToCompletions } from '../../../src/shared/writeQueue/applyWrite';
import { buildDrive } from '../../support/accountFixtures';

const PRACTICE_DRIVE = buildDrive({ exposure_level: 1 });
const COMPLETION = { level: 1, drive_id: PRACTICE_DRIVE.id };

const saveDrive = (completions, fields = {}) =>
  applyWriteToCompletions(completions, {
    type: 'save_drive',
    drive: { ...PRACTICE_DRIVE, ...fields },
  });

describe('applyWriteToCompletions', () => {
  it('counts a completed practice drive', () => {
    expect(saveDrive([])).toEqual([COMPLETION]);
  });

  it.each([
    ['not completed', { completed: false }],
    ['not a practice drive', { exposure_level: null }],
  ])('does not count a drive that is %s', (_description, fields) => {
    expect(saveDrive([], fields)).toEqual([]);
  });

  it('counts a drive once when it is saved again with a rating', () => {
    expect(saveDrive([COMPLETION], { calm_rating: 4 })).toEqual([COMPLETION]);
  });

  it('keeps the completion of a deleted drive', () => {
    const write = { type: 'delete_drive', id: PRACTICE_DRIVE.id } as const;

    expect(applyWriteToCompletions([COMPLETION], write)).toEqual([COMPLETION]);
  });
});
