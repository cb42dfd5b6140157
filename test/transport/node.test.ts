import dns from 'node:dns';
import { isIP } from 'node:net';
import { createNodeTransport } from '../../dev/transport/nodeTransport';
import { NAMES, transportCases } from './cases';

function lookUp(name, options, answer = options) {
  const found = (isIP(name) ? [name] : NAMES[name])?.map(address => ({
    address,
    family: isIP(address),
  }));
  if (!found) {
    setImmediate(answer, Object.assign(new Error(), { code: 'ENOTFOUND' }));
  } else if (options.all) {
    setImmediate(answer, null, found);
  } else {
    setImmediate(answer, null, found[0].address, found[0].family);
  }
}

describe('the Node transport', () =>
  transportCases(authority => {
    const nameServer = jest.spyOn(dns, 'lookup').mockImplementation(lookUp);
    return {
      ...createNodeTransport({ authority }),
      stop: () => nameServer.mockRestore(),
    };
  }));
