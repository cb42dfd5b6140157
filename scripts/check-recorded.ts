/**
 * `npm run check:recorded` holds the stand-in manager, and the client's reading of replies, against
 * recordings of a real manager. `RECORDINGS` names their folder.
 */
import { existsSync } from 'node:fs';
import { clientChecks } from './recorded/clientChecks';
import { type Check, FOLDER, RELEASES } from './recorded/recordings';
import { standInChecks } from './recorded/standInChecks';

async function report(subject: string, checks: Check[]) {
  let passed = 0;
  for (const { name, run } of checks) {
    try {
      await run();
      passed += 1;
    } catch (error) {
      console.error(`FAILED ${name}\n${error}\n`);
    }
  }
  console.log(`${subject}: ${passed} of ${checks.length} checks passed.`);
  if (passed === 0 || passed < checks.length) {
    process.exitCode = 1;
  }
}

async function checkAll() {
  for (const release of RELEASES) {
    await report(`The stand-in as ${release}`, standInChecks(release));
    await report(`The client reading ${release}`, clientChecks(release));
  }
}

if (existsSync(FOLDER)) {
  checkAll();
} else {
  console.log(`The check did not run: there are no recordings in ${FOLDER}.`);
}
