// The painter's remembered view choices.
import { observable } from '@legendapp/state';

import { DEFAULT_VIEW_SETTINGS } from '../constants/viewSettings';
import { prefsSchema } from '../studies/recordSchemas';
import { loadAppRecord } from './loadAppRecord';

export async function loadPrefs(files) {
  const { record, saveRecord } = await loadAppRecord(files, 'prefs.json', prefsSchema);
  const prefs$ = observable(
    record ?? prefsSchema.parse({ ...DEFAULT_VIEW_SETTINGS, lastMode: DEFAULT_VIEW_SETTINGS.mode }),
  );

  /** Applies at once, and for this run even if the write rejects with `noSpace`. */
  async function updatePrefs(changes) {
    const prefs = prefsSchema.parse({ ...prefs$.peek(), ...changes });
    prefs$.set(prefs);
    await saveRecord(prefs);
  }

  return { prefs$, updatePrefs };
}
