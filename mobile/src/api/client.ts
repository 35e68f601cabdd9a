import {
  resolveRequestPath,
  isWrite,
  type EndpointReference,
  type ErrorReply,
  type InputOf,
  type OutputOf,
} from '@benchpot/domain/contract/endpoint';
import type { ErrorCode } from '@benchpot/domain/i18n/en/errors';
import axios, { isAxiosError, isCancel } from 'axios';
import { getCurrentLanguage, translateProblem } from '../i18n';
import { platform } from '../platform';
import type { Download, PickedFile } from '../platform/files';
import { useConnection } from '../stores/connection';
import { endSession, useSession } from '../stores/session';

const TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 120_000;

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message = translateProblem({ code }),
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }
}

export const isRefusal = (error: unknown, code: ErrorCode) =>
  error instanceof ApiError && error.code === code;

export const http = axios.create();

/** The address and headers of a signed-in request that is not in the contract: a file or a stream. */
export function signedRequest(path: string): Omit<Download, 'name'> {
  const token = useSession.getState().session?.token;
  return {
    url: platform().serverUrl + path,
    headers: {
      'Accept-Language': getCurrentLanguage(),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
  };
}

function toMultipart(fields: Record<string, unknown>, file: PickedFile) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  file.appendTo(form, 'file');
  return form;
}

function toApiError(error: unknown, endpoint: EndpointReference) {
  if (!isAxiosError<Partial<ErrorReply> | null>(error)) throw error;
  // A proxy's own error page is no answer from Benchpot.
  const refusal = error.response?.data?.error;
  useConnection.setState({ serverAnswers: !!refusal });
  if (refusal) return new ApiError(refusal.code, refusal.message, refusal.fields);
  return new ApiError(isWrite(endpoint) ? 'outcomeUnknown' : 'serverUnreachable');
}

/** An endpoint's input, with the file that an upload takes. */
export type Sent<E extends EndpointReference> = (string extends keyof InputOf<E>
  ? object
  : InputOf<E>) & {
  file?: PickedFile;
};

interface CallOptions {
  teamId?: string;
  idempotencyKey?: string;
  signal?: AbortSignal;
}

/** Without a network it fails at once; nothing is ever queued. */
export async function callApi<E extends EndpointReference>(
  endpoint: E,
  { file, ...input }: Sent<E>,
  { teamId, idempotencyKey, signal }: CallOptions = {},
): Promise<OutputOf<E>> {
  if (!useConnection.getState().hasNetwork) throw new ApiError('noConnection');
  const { session } = useSession.getState();
  const { path, fields } = resolveRequestPath(endpoint, input, teamId);
  const { url, headers } = signedRequest(path);
  try {
    const reply = await http.request<OutputOf<E>>({
      method: endpoint.method,
      url,
      signal,
      headers: {
        ...headers,
        'Idempotency-Key': idempotencyKey,
        ...(file && { 'Content-Type': 'multipart/form-data' }),
      },
      timeout: file ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS,
      ...(endpoint.method === 'GET'
        ? { params: fields }
        : { data: file ? toMultipart(fields, file) : fields }),
    });
    useConnection.setState({ serverAnswers: true });
    return reply.data;
  } catch (error) {
    if (isCancel(error)) throw error;
    const failure = toApiError(error, endpoint);
    if (failure.code === 'signedOut' && session === useSession.getState().session)
      await endSession();
    throw failure;
  }
}
