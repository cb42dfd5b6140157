import initSqlJs from 'sql.js';
import { makeCertificates } from '../servers/certificates';
import { createNodeTransport } from '../transport/nodeTransport';
import { createStandInDevice } from './standInDevice';

/** A fresh install, in memory, that trusts this process's stand-in servers. */
export const createNodeDevice = async () =>
  createStandInDevice({
    sqlite: await initSqlJs(),
    transport: createNodeTransport(await makeCertificates()),
  });
