import { EventEmitter } from 'node:events';
import { request as sendHttpRequest } from 'node:http';

const events = new EventEmitter().setMaxListeners(0);
const requests = [undefined];

const isRead = (method, url) => method === 'GET' || url.endsWith('/preview');

/** Returns the URLs that the app reads for the first time only after it has had a response. */
export async function listChainedReads(runApp) {
  const requestedUrls = new Set();
  const chainedUrls = [];
  const firstRequestId = requests.length;
  let hasResponse = false;

  function recordRequest(method, url) {
    if (hasResponse && isRead(method, url) && !requestedUrls.has(url)) chainedUrls.push(url);
    requestedUrls.add(url);
  }
  function recordResponse([requestId]) {
    if (requestId >= firstRequestId) hasResponse = true;
  }
  events.on('request', recordRequest).on('didReceiveNetworkResponse', recordResponse);
  await runApp();
  events.off('request', recordRequest).off('didReceiveNetworkResponse', recordResponse);
  return chainedUrls;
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
    events.emit('request', method, url);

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
    request.end(body);
  },

  abortRequest: requestId => requests[requestId].destroy(),
};
