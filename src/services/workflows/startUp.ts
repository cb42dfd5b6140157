import { isComplete, loadSetup } from './loadSetup';
import { resetDefaults } from './resetDefaults';
import type { Runtime } from './runtime';

/** Opens what is stored and, if a whole connection is saved, makes its clients. It sends nothing. */
export async function startUp(runtime: Runtime): Promise<void> {
  const { database, secrets, link } = runtime;
  if (await secrets.isResetMarked()) {
    await resetDefaults(runtime);
  }
  // On iOS the keychain outlives an uninstall.
  await database.open(secrets.clear);
  const saved = await loadSetup(runtime);
  if (saved && isComplete(saved)) {
    link.connect(saved, await secrets.read('session', saved.manager.url));
  }
}
