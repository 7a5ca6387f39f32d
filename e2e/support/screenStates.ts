import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import type { Fixtures } from './fixtures';

const STATES_DIRECTORY = path.resolve(__dirname, '../screenStates');

export type StateContext = Fixtures & { page: Page };

export interface ScreenState {
  /** In kebab case; it names the screenshot. */
  name: string;
  hasLandscape?: boolean;
  /** Opens the keyboard for the text field that `arrange` leaves focused. */
  hasKeyboard?: boolean;
  /** The button that must stay above that keyboard. */
  submitLabel?: string;
  /** Text that is scrolled into view at each size, because it can be below the fold. */
  scrollTargetText?: string;
  /** Opens the app, brings it to the state, and waits until the state is visible. */
  arrange: (context: StateContext) => Promise<void>;
}

/** The `states` export of every file in e2e/screenStates/, with ids such as `home/empty`. */
export function loadScreenStates() {
  return readdirSync(STATES_DIRECTORY).flatMap(fileName => {
    const { states } = require(path.join(STATES_DIRECTORY, fileName)) as {
      states: ScreenState[];
    };
    const featureName = path.parse(fileName).name;
    return states.map(state => ({
      ...state,
      id: `${featureName}/${state.name}`,
    }));
  });
}
