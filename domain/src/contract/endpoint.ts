import type * as z from 'zod';
import type { ErrorCode } from '../i18n/en/errors';
import type { Permission } from '../rules/permissions';

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

interface Declaration<Input, Output, Method = HttpMethod, Path = string> {
  summary: string;
  method: Method;
  path: Path;
  /** One flat object: the path's parameters (except `teamId`) beside the query or the body. */
  input: Input;
  output: Output;
  /** The refusals particular to this endpoint. */
  errors?: readonly ErrorCode[];
  /** A POST that stores nothing, such as a preview. */
  readOnly?: boolean;
  /** Sent as multipart, with the file in the part named `file`. */
  upload?: { maxBytes: number };
  /** `guess` counts refused tries at a secret; `mail` counts calls that send an e-mail. */
  rateLimit?: 'guess' | 'mail';
}

export type Endpoint<
  Input extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
> = Declaration<Input, Output> &
  ({ access: 'public' | 'account' } | { access: 'team'; permission: Permission });

/** What a client needs to call `E`. The schemas are optional, because it uses only their types. */
export type EndpointReference<E extends Endpoint = Endpoint> = Pick<
  E,
  'method' | 'path' | 'access' | 'readOnly'
> &
  Partial<Pick<E, 'input' | 'output'>>;

export type InputOf<E extends EndpointReference> = z.input<NonNullable<E['input']>>;
export type ParsedInputOf<E extends Endpoint> = z.output<E['input']>;
export type OutputOf<E extends EndpointReference> = z.output<NonNullable<E['output']>>;

/** Needs no session: sign-in, and pages addressed by a token. */
export const publicEndpoint = <
  Input extends z.ZodType,
  Output extends z.ZodType,
  Method extends HttpMethod,
  Path extends string,
>(
  declaration: Declaration<Input, Output, Method, Path>,
) => ({ ...declaration, access: 'public' as const, path: `/api${declaration.path}` as const });

/** For any signed-in user. */
export const accountEndpoint = <
  Input extends z.ZodType,
  Output extends z.ZodType,
  Method extends HttpMethod,
  Path extends string,
>(
  declaration: Declaration<Input, Output, Method, Path>,
) => ({ ...declaration, access: 'account' as const, path: `/api${declaration.path}` as const });

/** For active members of the team in the path who hold the permission. */
export const teamEndpoint = <
  Input extends z.ZodType,
  Output extends z.ZodType,
  Method extends HttpMethod,
  Path extends string,
>(
  declaration: Declaration<Input, Output, Method, Path> & { permission: Permission },
) => ({
  ...declaration,
  access: 'team' as const,
  path: `/api/teams/:teamId${declaration.path}` as const,
});

export const isWrite = (endpoint: EndpointReference) =>
  endpoint.method !== 'GET' && !endpoint.readOnly;

/** Fills the path from the input and returns what remains for the query or the body. */
export function resolveRequestPath(endpoint: EndpointReference, input: unknown, teamId?: string) {
  const values = new Map<string, unknown>(Object.entries(input ?? {}));
  if (endpoint.access === 'team') values.set('teamId', teamId);
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) => {
    const value = values.get(name);
    if (typeof value !== 'string')
      throw new TypeError(`Path parameter ${name} of ${endpoint.path} is missing`);
    values.delete(name);
    return encodeURIComponent(value);
  });
  return {
    path,
    fields: Object.fromEntries([...values].filter(([, value]) => value !== undefined)),
  };
}

export interface ErrorReply {
  error: { code: ErrorCode; message: string; fields?: Record<string, string> };
}
