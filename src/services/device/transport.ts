import type { Transport } from '../../types/transport';
import NativeTransport from './specs/NativeTransport';

export const transport: Transport = {
  request: request =>
    NativeTransport.request(request) as ReturnType<Transport['request']>,
  cancel: id => NativeTransport.cancel(id),
  reset: () => NativeTransport.reset(),
};
