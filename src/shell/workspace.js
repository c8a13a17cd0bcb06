import { createLibrary } from '../documents/library.js';
import { createImportQueue } from '../library/import-queue.js';
import { createSettings } from '../settings/settings-store.js';
import { createSync } from '../sync/sync.js';
import { showToast } from '../ui/overlays/toast.js';

/** Loads the stores of the signed-in user. Reads only from the device. */
export async function loadWorkspace({ services, user }) {
  const settings = createSettings({
    services,
    userId: user.id,
    onSaveError: () =>
      showToast("Couldn't save your settings.", { tone: 'danger' }),
  });
  const library = createLibrary({
    services,
    user,
    getUnits: () => settings.store.getState().units,
  });
  await Promise.all([settings.loadSettings(), library.loadRecords()]);
  return {
    settings,
    library,
    importQueue: createImportQueue(library),
    sync: createSync({ services, user, library }),
  };
}
