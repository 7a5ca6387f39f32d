import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import {
  FREE_VOICE_ID,
  getPromptClips,
  PROMPT_CLIPS,
  VOICES,
} from '../../../src/shared/voices';

const CLIP_DIRECTORY = 'assets/voices/raw';
// The clips are untagged MP3 at a constant 48 kbit/s.
const BYTES_PER_MS = 6;
const FORBIDDEN_PHRASES =
  /recalculat|wrong way|you missed|it’s clear|signal now|(^|\. )go\b|go now|slow lane|pull over|breath|safe driv|anxi|instructor|human/i;

const getFileDurationMs = clip =>
  statSync(join(CLIP_DIRECTORY, clip.audio_file)).size / BYTES_PER_MS;

test('has one file for every line in every voice, and no other', () => {
  const expectedFiles = PROMPT_CLIPS.map(clip => clip.audio_file);

  expect(readdirSync(CLIP_DIRECTORY).sort()).toEqual(expectedFiles.sort());
});

test('records the true duration of every clip', () => {
  const mismatches = PROMPT_CLIPS.filter(
    clip => Math.abs(getFileDurationMs(clip) - clip.duration_ms) > 1,
  );

  expect(mismatches).toEqual([]);
});

test('keeps every clip under 7 seconds', () => {
  expect(PROMPT_CLIPS.filter(clip => clip.duration_ms >= 7000)).toEqual([]);
});

test('has no forbidden phrase', () => {
  const matches = PROMPT_CLIPS.filter(clip =>
    FORBIDDEN_PHRASES.test(clip.text),
  );

  expect(matches).toEqual([]);
});

test('never starts with a side, which Bluetooth could cut off', () => {
  const matches = PROMPT_CLIPS.filter(clip => /^(left|right)/i.test(clip.text));

  expect(matches).toEqual([]);
});

test('mentions mirrors before slowing in every junction clip', () => {
  const violations = PROMPT_CLIPS.filter(
    clip =>
      clip.category === 'junction' &&
      !/mirrors.*(slow|ease off)/i.test(clip.text),
  );

  expect(violations).toEqual([]);
});

test.each([
  ['junction', 'left'],
  ['junction', 'right'],
  ['junction', 'ahead'],
  ['junction', 'roundabout'],
  ['junction', 'mini_roundabout'],
  ['manoeuvre_done', 'roundabout'],
  ['manoeuvre_done', 'junction'],
  ['reroute', null],
  ['quiet_checkin', null],
  ['motorway_cruise', null],
])('has at least four %s %s lines', (category, variant) => {
  const clips = getPromptClips(FREE_VOICE_ID, category, variant);

  expect(clips.length).toBeGreaterThanOrEqual(4);
});

test('lists the free voice first', () => {
  expect(VOICES[0]).toMatchObject({ id: FREE_VOICE_ID, premium: false });
});
