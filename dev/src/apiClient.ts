import { authContract } from '@benchpot/domain/contract/auth';
import {
  resolveRequestPath,
  type Endpoint,
  type ErrorReply,
  type InputOf,
  type OutputOf,
} from '@benchpot/domain/contract/endpoint';
import { invitesContract } from '@benchpot/domain/contract/invites';
import { teamsContract } from '@benchpot/domain/contract/teams';
import { teamSettingsContract } from '@benchpot/domain/contract/teamSettings';
import { COMMON_ERRORS } from '@benchpot/domain/contract';
import { randomUUID } from 'node:crypto';

export interface CallOptions {
  idempotencyKey?: string;
  file?: { name: string; bytes: Uint8Array | string };
  language?: string;
}

export class Refused extends Error {
  readonly code;
  readonly fields;
  constructor(
    readonly status: number,
    { error }: ErrorReply,
  ) {
    super(error.message);
    this.code = error.code;
    this.fields = error.fields;
  }
}

function buildBody(fields: Record<string, unknown>, file: CallOptions['file']) {
  if (!file) return new Blob([JSON.stringify(fields)], { type: 'application/json' });
  const form = new FormData();
  for (const [name, value] of Object.entries(fields))
    form.set(name, typeof value === 'string' ? value : JSON.stringify(value));
  form.set('file', new Blob([file.bytes]), file.name);
  return form;
}

export interface RequestTarget {
  url: string;
  headers: Record<string, string>;
  teamId?: string;
}

export function buildRequest(
  { url, headers, teamId }: RequestTarget,
  endpoint: Endpoint,
  input: unknown,
  { file, idempotencyKey, language = 'en' }: CallOptions = {},
) {
  const { path, fields } = resolveRequestPath(endpoint, input, teamId);
  const isGet = endpoint.method === 'GET';
  const query = isGet ? `?${new URLSearchParams(fields as Record<string, string>).toString()}` : '';
  return new Request(url + path + query, {
    method: endpoint.method,
    headers: {
      ...headers,
      'accept-language': language,
      ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
    },
    body: isGet ? undefined : buildBody(fields, file),
  });
}

/** Calls the API over HTTP as one user, in one team. */
export function createClient(
  url: string,
  { token, teamId }: { token?: string; teamId?: string } = {},
) {
  const headers: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};

  /** Rejects with `Refused` for a declared error code, and with a plain error for any other. */
  async function call<E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
    options?: CallOptions,
  ): Promise<OutputOf<E>> {
    const response = await fetch(buildRequest({ url, headers, teamId }, endpoint, input, options));
    if (response.ok) return (await response.json()) as OutputOf<E>;

    const error = new Refused(response.status, (await response.json()) as ErrorReply);
    if ([...COMMON_ERRORS, ...(endpoint.errors ?? [])].includes(error.code)) throw error;
    throw new Error(`${endpoint.method} ${endpoint.path} does not declare ${error.code}`, {
      cause: error,
    });
  }
  return { url, headers, teamId, call };
}

export const PASSWORD = 'half-time oranges';

export async function signUp(url: string, name: string, email = `${randomUUID()}@example.org`) {
  const session = await createClient(url).call(authContract.signUp, {
    email,
    password: PASSWORD,
    displayName: name,
  });
  return { ...createClient(url, session), ...session, name, email };
}

export type Account = Awaited<ReturnType<typeof signUp>>;

/** An account inside one team. */
export type Player = Account & { teamId: string; memberId: string };

export async function getPlayerInTeam(account: Account, teamId: string): Promise<Player> {
  const client = createClient(account.url, { token: account.token, teamId });
  const { myMemberId } = await client.call(teamsContract.get, {});
  return { ...account, ...client, teamId, memberId: myMemberId };
}

export type TeamDetails = Partial<InputOf<typeof teamSettingsContract.create>>;

export async function createTeam(founder: Account, details: TeamDetails = {}) {
  const team = await founder.call(teamSettingsContract.create, {
    name: 'Veterans',
    sport: 'Football',
    currency: 'EUR',
    timeZone: 'Europe/Amsterdam',
    ...details,
  });
  return getPlayerInTeam(founder, team.id);
}

export async function joinTeam(admin: Player, newcomer: Account) {
  const { token } = await admin.call(invitesContract.create, {});
  await newcomer.call(invitesContract.join, { token });
  return getPlayerInTeam(newcomer, admin.teamId);
}

/** A new team of new accounts, in the order named. The first is its admin. */
export async function createTeamWithPlayers<const Names extends readonly [string, ...string[]]>(
  url: string,
  [founder, ...others]: Names,
  details?: TeamDetails,
) {
  const admin = await createTeam(await signUp(url, founder), details);
  const players = [admin];
  for (const name of others) players.push(await joinTeam(admin, await signUp(url, name)));
  return players as { [Index in keyof Names]: Player };
}
