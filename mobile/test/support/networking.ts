import { EventEmitter } from 'node:events';
import { request as sendHttpRequest } from 'node:http';

const events = new EventEmitter().setMaxListeners(0);
const requests = [undefined];
let sendGate = Promise.resolve();

/** The URL of every read, in the order in which the app made them. */
export const readUrls = [];

/** Holds back all requests until the returned function is called. */
export function pauseRequests() {
  let resumeRequests;
  sendGate = new Promise(resolve => (resumeRequests = resolve));
  return resumeRequests;
}

/** Replaces the native module under React Native's XMLHttpRequest with Node's HTTP client. */
export default {
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },

  sendRequest(method, _trackingName, url, headers, body, _type, isIncremental, _timeout, setId) {
    const request = sendHttpRequest(url, { method, headers, agent: false });
    const requestId = requests.push(request) - 1;
    const emitEvent = (name, ...args) => events.emit(name, [requestId, ...args]);
    setId(requestId);
    if (method === 'GET' || url.endsWith('/preview')) readUrls.push(url);

    request.on('error', error => emitEvent('didCompleteNetworkResponse', error.message, false));
    request.on('response', response => {
      let text = '';
      emitEvent('didReceiveNetworkResponse', response.statusCode, response.headers, url);
      response.setEncoding('utf8').on('data', chunk => {
        text += chunk;
        if (isIncremental) emitEvent('didReceiveNetworkIncrementalData', chunk, text.length, -1);
      });
      response.on('end', () => {
        if (!isIncremental) emitEvent('didReceiveNetworkData', text);
        emitEvent('didCompleteNetworkResponse', '', false);
      });
    });
    void sendGate.then(() => request.end(body));
  },

  abortRequest: requestId => requests[requestId].destroy(),
};
