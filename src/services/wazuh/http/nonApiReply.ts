import { URL } from 'whatwg-url-minimum';
import type { Failure } from '../../../types/failure';
import type { HttpReply } from '../../../types/transport';

const isDashboard = ({ headers }: HttpReply) =>
  'osd-name' in headers ||
  'kbn-name' in headers ||
  /\/app\/login\b/.test(headers.location ?? '');

/** 520 to 530 are Cloudflare's. The indexer sends 503s of its own, which a retry would not help. */
const isGatewayError = ({ status, body }: HttpReply) =>
  status === 502 ||
  status === 504 ||
  (status >= 520 && status <= 530) ||
  (status === 503 && !/OpenSearch|_exception"/.test(body));

/** Both APIs explain a 403 in JSON. iOS can hand over the indexer's without its body. */
const isProxyRefusal = ({ status, body }: HttpReply) =>
  status === 403 && body !== '' && !/_exception"|"error":\s*\d/.test(body);

/** With single sign-on set up, the indexer's 401 can come with only the last of these. */
export const speaksAsIndexer = ({ headers, body }: HttpReply): boolean =>
  /OpenSearch|Open Distro|Authentication finally failed/i.test(
    `${headers['www-authenticate']} ${body}`,
  );

/** The manager never sends a challenge, and the indexer names itself in its own. */
const isProxyLogin = (reply: HttpReply) =>
  reply.status === 401 &&
  /(^|,\s*)Basic\b/i.test(reply.headers['www-authenticate'] ?? '') &&
  !speaksAsIndexer(reply);

function pageFailure({ status, body }: HttpReply): Failure | undefined {
  if (status === 400 && /plain HTTP/i.test(body)) {
    return { kind: 'needsTls' };
  }
  // nginx completes the handshake, and refuses a missing or bad certificate with a page.
  if (status === 400 && /SSL certificate/i.test(body)) {
    return {
      kind: /certificate error/i.test(body)
        ? 'clientCertificateRejected'
        : 'clientCertificate',
    };
  }
  if ([200, 401, 403, 407, 511].includes(status)) {
    return { kind: 'signInPage' };
  }
  return status === 404 ? { kind: 'wrongService', found: 'other' } : undefined;
}

/** Recognises a reply that neither API would send: a proxy's, or the web dashboard's. */
export function nonApiReply(reply: HttpReply): Failure | undefined {
  const { status, headers } = reply;
  if (isDashboard(reply)) {
    return { kind: 'wrongService', found: 'dashboard' };
  }
  if (status >= 300 && status < 400) {
    // Only the host is kept: the rest of a sign-in link can hold a token.
    return {
      kind: 'redirected',
      host: URL.parse(headers.location ?? '')?.host,
    };
  }
  if (isGatewayError(reply)) {
    return { kind: 'gateway' };
  }
  if (isProxyLogin(reply)) {
    return { kind: 'proxyLogin' };
  }
  if (isProxyRefusal(reply)) {
    return { kind: 'signInPage' };
  }
  return /html/i.test(headers['content-type'] ?? '')
    ? pageFailure(reply)
    : undefined;
}
