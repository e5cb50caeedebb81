import axios, { AxiosError } from 'axios';
import { File } from 'expo-file-system';

import { phone } from './phone';

// React Native takes a file part as { uri, name, type }, reads it from disk and percent-encodes its name.
const NodeFormData = FormData;
globalThis.FormData = class extends NodeFormData {
  append(field, part, ...rest) {
    if (!part?.uri) return super.append(field, part, ...rest);
    super.append(
      field,
      new Blob([new File(part.uri).bytesSync()], { type: part.type }),
      encodeURIComponent(part.name),
    );
  }
};

// The app's probe of its server, which a scripted server should not have to answer.
const nodeFetch = fetch;
globalThis.fetch = async (url, options) => {
  if (url !== `${phone.apiUrl}/health`) return nodeFetch(url, options);
  if (!phone.online) throw new TypeError('Network request failed');
  return new Response(null, { headers: { 'content-type': 'application/json' } });
};

let logout;

/** The app signs out without waiting for the server, so a test that reuses the session has to. */
export const untilLogoutEnds = () => new Promise(setImmediate).then(() => logout);

// Real HTTP to the demo, behind the phone's airplane switch.
const overHttp = axios.getAdapter('http');
axios.defaults.proxy = false;
axios.defaults.adapter = async (request) => {
  const failIfOffline = () => {
    if (!phone.online) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
  };
  phone.calls.push(`${request.method.toUpperCase()} ${request.url}`);
  failIfOffline();
  const reply = overHttp(request).finally(failIfOffline);
  if (request.url === '/auth/logout') logout = reply.catch(() => undefined);
  return reply.then((answer) => {
    if (typeof answer.data !== 'string' || !/json/.test(answer.headers['content-type'])) return answer;
    return { ...answer, data: JSON.stringify(phone.alterReply(request.url, JSON.parse(answer.data))) };
  });
};
