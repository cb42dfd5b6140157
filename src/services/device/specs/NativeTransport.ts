import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

/** Codegen cannot express a union of objects, so src/types/transport.ts declares the shapes. */
export interface Spec extends TurboModule {
  request(
    request: CodegenTypes.UnsafeObject,
  ): Promise<CodegenTypes.UnsafeObject>;
  openClientCertificate(
    certificate: CodegenTypes.UnsafeObject,
  ): Promise<CodegenTypes.UnsafeObject>;
  cancel(requestId: string): void;
  reset(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('BartizanTransport');
