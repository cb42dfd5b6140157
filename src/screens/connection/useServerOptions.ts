import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { addressOf } from '../../rules/connection/address';
import { partsOf } from '../../rules/connection/endpoint';
import type { EndpointName } from '../../types/transport';
import { type Draft, noOptions, type Saved, type ServerOptions } from './draft';

const keyOf = (name: EndpointName, url: string) =>
  `${name} ${addressOf(url)?.origin}`;

/**
 * Keeps "Allow insecure", headers and the client certificate with the server that they were saved or
 * tested for. They leave the form when the address does, and return with it.
 */
export function useServerOptions(form: UseFormReturn<Draft>, saved: Saved) {
  const [servers] = useState(
    () => new Set(partsOf(saved).map(([name, { url }]) => keyOf(name, url))),
  );
  const [aside] = useState(() => new Map<string, ServerOptions>());

  /** All addresses that are neither saved nor tested share one set of options. */
  const ownerOf = (name: EndpointName, url: string) =>
    servers.has(keyOf(name, url)) ? keyOf(name, url) : name;

  return {
    /** Ties the endpoint's options to its present address. */
    bind(name: EndpointName) {
      const url = form.getValues(`${name}.url`);
      aside.delete(ownerOf(name, url));
      servers.add(keyOf(name, url));
    },
    /** Call it just before the address changes. */
    moveTo(name: EndpointName, next: string) {
      const { url, insecure, headers, clientCertificate } =
        form.getValues(name);
      const [from, to] = [ownerOf(name, url), ownerOf(name, next)];
      if (from === to) {
        return;
      }
      // Copied, because the form changes its own objects in place.
      aside.set(from, {
        insecure,
        headers: headers.map(header => ({ ...header })),
        clientCertificate: { ...clientCertificate },
      });
      const arriving = aside.get(to) ?? noOptions();
      form.setValue(`${name}.insecure`, arriving.insecure);
      form.setValue(`${name}.headers`, arriving.headers);
      form.setValue(`${name}.clientCertificate`, arriving.clientCertificate);
      form.clearErrors([
        `${name}.password`,
        `${name}.headers`,
        `${name}.clientCertificate`,
      ]);
    },
    /** Whether the address is a new one, and options have stayed behind with an earlier one. */
    leftBehind: (name: EndpointName, url: string) =>
      ownerOf(name, url) === name &&
      Array.from(aside).some(
        ([key, options]) =>
          key.startsWith(`${name} `) &&
          JSON.stringify(options) !== JSON.stringify(noOptions()),
      ),
  };
}
