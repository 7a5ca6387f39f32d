import { buildRoute, type Leg } from '../../../../dev/driveHarness/buildRoute';
import { listFixes, listFixesBetween, startDrive } from '../support/driving';
import { leftTurnRoute } from '../support/routes';

const beforeJunctionClip = listFixesBetween(leftTurnRoute, 0, 685);
const startOfJunctionClip = listFixesBetween(leftTurnRoute, 685, 715);
const restOfJunctionClip = listFixesBetween(leftTurnRoute, 715, 820);

async function startJunctionClip(
  arrange = (_: ReturnType<typeof startDrive>) => {},
) {
  const drive = startDrive(leftTurnRoute);
  await drive.feedFixes(beforeJunctionClip);
  arrange(drive);
  await drive.feedFixes(startOfJunctionClip);
  return drive;
}

describe('the audio focus', () => {
  it('is held while a clip plays', async () => {
    expect((await startJunctionClip()).audioFocus.isHeld).toBe(true);
  });

  it('is released when the clip finishes', async () => {
    const drive = await startJunctionClip();

    await drive.feedFixes(restOfJunctionClip);

    expect(drive.audioFocus.isHeld).toBe(false);
  });

  it('is released when the clip is interrupted', async () => {
    const drive = await startJunctionClip();

    drive.audioFocus.setInterrupted(true);

    expect(drive.audioFocus.isHeld).toBe(false);
  });

  it('is released when the player throws', async () => {
    const drive = await startJunctionClip(({ audioPlayer }) => {
      audioPlayer.play = () => Promise.reject(new Error('The decoder failed.'));
    });

    expect(drive.audioFocus.isHeld).toBe(false);
  });

  it('is released when the player never reports the end', async () => {
    const drive = await startJunctionClip(({ audioPlayer }) => {
      audioPlayer.play = () => new Promise(() => {});
    });

    await drive.feedFixes(listFixesBetween(leftTurnRoute, 715, 860));

    expect(drive.audioFocus.isHeld).toBe(false);
  });

  it('is released when the drive is ended', async () => {
    const drive = await startJunctionClip();

    drive.controller.endDrive();

    expect(drive.audioFocus.isHeld).toBe(false);
    expect(drive.audioLog.at(-1)?.result).toBe('stopped');
  });

  it('is released when it is granted after the drive has ended', async () => {
    let grantFocus = () => {};
    const drive = await startJunctionClip(({ audioFocus }) => {
      audioFocus.request = () =>
        new Promise(resolve => {
          grantFocus = () => resolve((audioFocus.isHeld = true));
        });
    });

    drive.controller.endDrive();
    grantFocus();
    await drive.clock.advance(0);

    expect(drive.audioFocus.isHeld).toBe(false);
  });

  it('is not requested for a prompt while muted', async () => {
    const drive = await startJunctionClip(({ controller, audioFocus }) => {
      controller.setMuted(true);
      audioFocus.requestCount = 0;
    });

    expect(drive.audioFocus.requestCount).toBe(0);
  });
});

describe('a phone call', () => {
  it('is followed by one fresh direction and no backlog', async () => {
    const route = buildRoute([
      { lengthM: 600 },
      { maneuver: 'roundabout', lengthM: 3000 },
    ]);
    const drive = startDrive(route);
    await drive.feedFixes(listFixesBetween(route, 0, 320));
    drive.audioFocus.setInterrupted(true);
    await drive.feedFixes(listFixesBetween(route, 320, 1200));
    const playbackCount = drive.audioLog.length;

    drive.audioFocus.setInterrupted(false);
    await drive.feedFixes(listFixesBetween(route, 1200, 1700));

    expect(drive.audioLog.slice(playbackCount)).toMatchObject([
      { content: 'Follow this road for a mile and a half.' },
    ]);
  });

  it('does not stop directions when its end is never reported', async () => {
    const drive = await startJunctionClip();
    drive.audioFocus.setInterrupted(true);

    drive.audioFocus.request = async () => true;
    await drive.feedFixes(listFixesBetween(leftTurnRoute, 715, 990));

    expect(drive.listSpeech().at(-1)?.content).toBe(
      'Turn left onto Forest Road.',
    );
  });
});

describe('clips', () => {
  it('never repeat a wording back to back', async () => {
    const route = buildRoute([
      { lengthM: 500 },
      ...Array<Leg>(6).fill({ maneuver: 'roundabout', lengthM: 500 }),
    ]);
    const drive = startDrive(route);

    await drive.feedFixes(listFixes(route));

    const files = drive.listClips('junction').map(({ content }) => content);
    expect(files).toHaveLength(6);
    expect(files.filter((file, index) => file === files[index - 1])).toEqual(
      [],
    );
  });

  it('use the active voice', async () => {
    const drive = await startJunctionClip(({ account }) => {
      account.getActiveVoiceId = () => 'glen';
    });

    expect(drive.audioLog.at(-1)?.content).toMatch(/^glen_junction_left/);
  });

  it('lose their caption when they finish', async () => {
    const drive = await startJunctionClip();

    await drive.feedFixes(restOfJunctionClip);

    expect(drive.getView().promptCaption).toBeNull();
  });

  it('play on after the arrival has ended the drive', async () => {
    const drive = startDrive(leftTurnRoute);
    await drive.feedFixes(listFixesBetween(leftTurnRoute, 0, 1999));
    expect(drive.getView().status).toBe('ended');

    await drive.clock.advance(15_000);

    expect(drive.listClips('arrival')).toMatchObject([{ result: 'finished' }]);
  });
});
