import { withoutInvisibleMarks } from '../../utils/text';

declare function atob(base64: string): string;

/** A 4,096-bit key with a chain of four takes under 10 kB. */
const MAX_PKCS12_BYTES = 32_000;

/** Options of `openssl pkcs12 -export` whose result every supported phone can read. */
export const PORTABLE_EXPORT_OPTIONS =
  '-keypbe PBE-SHA1-3DES -certpbe PBE-SHA1-3DES -macalg sha1';

export const EXPORT_COMMAND = `openssl pkcs12 -export -inkey client.key -in client-chain.pem ${PORTABLE_EXPORT_OPTIONS} | openssl base64`;

export type Pkcs12Problem =
  | 'certificateTooLarge'
  | 'certificateIsPem'
  | 'certificateNotPkcs12'
  | 'certificateCutShort';

/** The identifier of PBES2, which OpenSSL 3 encrypts with by default and older phones lack. */
const PBES2 = '\x06\x09\x2a\x86\x48\x86\xf7\x0d\x01\x05\x0d';
const SEQUENCE = '\x30';
const VERSION_3 = '\x02\x01\x03';
const PEM_LINE = /-----[A-Z\d ]+-----/g;

/** Undefined if it is not base64, once rid of what terminals, mail and Windows's certutil add. */
function decoded(pasted: string): string | undefined {
  const digits = withoutInvisibleMarks(pasted)
    .replace(PEM_LINE, '')
    .replace(/\\[rn]|[\s"'`“”=%]/g, '')
    .replace(/^data:[^,]*,/, '')
    .replace(/-/g, '+')
    .replace(/_/g, '/');
  // One digit beyond a group of four holds no whole byte, and `atob` would refuse it.
  return /^[A-Za-z\d+/]*$/.test(digits)
    ? atob(
        digits.length % 4 === 1
          ? digits.slice(0, -1)
          : digits.padEnd(Math.ceil(digits.length / 4) * 4, '='),
      )
    : undefined;
}

/** The size that a PKCS#12 declares at its start, or undefined if the bytes do not start like one. */
function declaredSize(bytes: string): number | undefined {
  // After the tag comes the count of the length's own bytes. With none, the length is left open.
  const start = 2 + bytes.charCodeAt(1) - 0x80;
  if (
    !bytes.startsWith(SEQUENCE) ||
    start < 2 ||
    !bytes.startsWith(VERSION_3, start)
  ) {
    return undefined;
  }
  const length = Array.from(bytes.slice(2, start)).reduce(
    (sum, byte) => sum * 256 + byte.charCodeAt(0),
    0,
  );
  return start + length;
}

/** Reads a PKCS#12 as a person pasted it. Only the platform's reader looks inside. */
export function readPkcs12(
  pasted: string,
): { pkcs12: string; modernEncryption: boolean } | Pkcs12Problem {
  if (pasted.length > MAX_PKCS12_BYTES * 2) {
    return 'certificateTooLarge';
  }
  const bytes = decoded(pasted) ?? '';
  const size = declaredSize(bytes);
  if (Math.max(bytes.length, size ?? 0) > MAX_PKCS12_BYTES) {
    return 'certificateTooLarge';
  }
  if (size === undefined) {
    return /BEGIN [A-Z ]*(CERTIFICATE|KEY)/.test(pasted + bytes)
      ? 'certificateIsPem'
      : 'certificateNotPkcs12';
  }
  return bytes.length < size
    ? 'certificateCutShort'
    : { pkcs12: btoa(bytes), modernEncryption: bytes.includes(PBES2) };
}
