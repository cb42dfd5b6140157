import {
  type Pkcs12Problem,
  readPkcs12,
} from '../../../rules/connection/pkcs12';
import type { Certificate, ClientCertificate } from '../../../types/transport';
import type { Runtime } from '../runtime';

export interface CertificateCheck {
  certificate?: Certificate;
  problem?: Pkcs12Problem | 'certificateUnreadable';
  passwordProblem?: 'certificatePassword' | 'certificatePasswordOrEncryption';
}

/** Says whose a client certificate is, or which of its two parts is at fault. */
export async function checkClientCertificate(
  { device }: Runtime,
  { pkcs12, password }: ClientCertificate,
): Promise<CertificateCheck> {
  const read = readPkcs12(pkcs12);
  if (typeof read === 'string') {
    return { problem: read };
  }
  const opened = await device.transport.openClientCertificate({
    pkcs12: read.pkcs12,
    password,
  });
  if (!('failure' in opened)) {
    return { certificate: opened };
  }
  if (opened.failure !== 'pkcs12_password') {
    return { problem: 'certificateUnreadable' };
  }
  return {
    passwordProblem: read.modernEncryption
      ? 'certificatePasswordOrEncryption'
      : 'certificatePassword',
  };
}
