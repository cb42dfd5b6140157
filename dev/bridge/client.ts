import { type Answer, BRIDGE_PATH, type BridgeCalls } from './protocol';

type Result<Name extends keyof BridgeCalls> = Awaited<
  ReturnType<BridgeCalls[Name]>
>;

const GONE = 'The dev server has stopped.';

const waiting = new Map<number, (answer: Omit<Answer, 'serial'>) => void>();
let connecting: Promise<WebSocket> | undefined;
let serial = 0;

const connect = () =>
  new Promise<WebSocket>((resolve, reject) => {
    const socket = new WebSocket(`ws://${location.host}${BRIDGE_PATH}`);
    socket.onopen = () => resolve(socket);
    socket.onmessage = ({ data }) => {
      const answer: Answer = JSON.parse(data);
      waiting.get(answer.serial)?.(answer);
      waiting.delete(answer.serial);
    };
    socket.onclose = () => {
      connecting = undefined;
      reject(new Error(GONE));
      waiting.forEach(settle => settle({ error: GONE }));
      waiting.clear();
    };
  });

/** Calls the dev server. Calls arrive in the order in which they were made. */
export async function callBridge<Name extends keyof BridgeCalls>(
  name: Name,
  ...args: Parameters<BridgeCalls[Name]>
): Promise<Result<Name>> {
  const socket = await (connecting ??= connect());
  return new Promise<Result<Name>>((resolve, reject) => {
    waiting.set(++serial, ({ result, error }) =>
      error ? reject(new Error(error)) : resolve(result as Result<Name>),
    );
    socket.send(JSON.stringify({ serial, name, args }));
  });
}
