import { FLEET_SIZES, readFleet } from '../../src/services/workflows/fleet';
import { watched } from '../../src/utils/watched';

export const SMALL = {
  ...FLEET_SIZES,
  latestDrops: 3,
  firstPage: 4,
  page: 8,
  smallestPage: 1,
  large: 5,
};

export const NO_DOCUMENTS = { alerts: 0, findings: 0 };

export const BROKEN = { status: 500, body: { title: 'Wazuh Internal Error' } };

/** One held fleet. Each `read` is a refresh of it, and `steps` are the states that a screen would have shown. */
export function heldFleet(client, sizes = FLEET_SIZES) {
  const held = watched(undefined);
  const steps = [];
  held.subscribe(fleet => steps.push(fleet));
  return {
    held,
    steps,
    read: (using = client) => readFleet(using, { held, sizes }),
  };
}
