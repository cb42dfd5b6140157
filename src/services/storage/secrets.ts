import { Mutex } from 'async-mutex';
import * as v from 'valibot';
import { addressOf } from '../../rules/connection/address';
import {
  ENDPOINT_SECRETS,
  type EndpointSecrets,
  type ManagerSession,
} from '../../types/connection';
import type { DeviceServices } from '../../types/device';
import { reported } from '../../utils/failure';

interface Items {
  manager: EndpointSecrets;
  indexer: EndpointSecrets;
  session: ManagerSession;
}

const SHAPES: { [Kind in keyof Items]: v.GenericSchema<unknown, Items[Kind]> } =
  {
    manager: ENDPOINT_SECRETS,
    indexer: ENDPOINT_SECRETS,
    session: v.object({
      token: v.optional(v.object({ value: v.string(), refreshAt: v.number() })),
      version: v.optional(v.string()),
      cluster: v.optional(v.string()),
      node: v.optional(v.string()),
    }),
  };

const RESET_MARK = 'reset';

export type Secrets = ReturnType<typeof createSecrets>;

/**
 * The app's keychain items. Each is filed under its server's origin, so no crash or failed save
 * can ever pair a secret with another server.
 */
export function createSecrets(
  device: Pick<DeviceServices, 'keychain' | 'logError'>,
) {
  const { keychain } = device;
  // In order, so that a write under way cannot land after a clear.
  const queue = new Mutex();
  const enqueue = <T>(work: () => Promise<T>) =>
    queue.runExclusive(work).catch(error => {
      throw reported(device, error, 'keychain');
    });
  const nameOf = (kind: keyof Items, url: string) =>
    `${kind} ${addressOf(url)?.origin}`;

  return {
    async read<Kind extends keyof Items>(
      kind: Kind,
      url: string,
    ): Promise<Items[Kind] | undefined> {
      const text = await enqueue(() => keychain.read(nameOf(kind, url)));
      const shape: v.GenericSchema<unknown, Items[Kind]> = SHAPES[kind];
      const item = v.safeParse(v.pipe(v.string(), v.parseJson(), shape), text);
      return item.success ? item.output : undefined;
    },
    write: <Kind extends keyof Items>(
      kind: Kind,
      url: string,
      item: Items[Kind],
    ) =>
      enqueue(() =>
        keychain.write(
          nameOf(kind, url),
          JSON.stringify(v.parse(SHAPES[kind], item)),
        ),
      ),
    remove: (kind: keyof Items, url: string) =>
      enqueue(() => keychain.remove(nameOf(kind, url))),
    clear: () => enqueue(() => keychain.clear()),

    /** Notes, until `clear`, that a reset has begun. The database may be in no state to hold that. */
    markReset: () => enqueue(() => keychain.write(RESET_MARK, 'begun')),
    isResetMarked: async () =>
      (await enqueue(() => keychain.read(RESET_MARK))) !== undefined,
  };
}
