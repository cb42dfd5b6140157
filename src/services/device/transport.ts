import type { Transport } from '../../types/transport';
import NativeTransport from './specs/NativeTransport';

export const transport: Transport = {
  request: request =>
    NativeTransport.request(request) as ReturnType<Transport['request']>,
  openClientCertificate: certificate =>
    NativeTransport.openClientCertificate(certificate) as ReturnType<
      Transport['openClientCertificate']
    >,
  cancel: id => NativeTransport.cancel(id),
  reset: () => NativeTransport.reset(),
};
