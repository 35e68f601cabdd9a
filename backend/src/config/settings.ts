import * as z from 'zod';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
const SHA256_FINGERPRINT = /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/;

const publicUrl = z
  .url({ protocol: /^https?$/, abort: true })
  .transform(url => new URL(url))
  .refine(
    url => url.protocol === 'https:' || LOOPBACK_HOSTS.includes(url.hostname),
    'must use https://, because passwords and tokens are sent to it',
  )
  .refine(url => url.pathname === '/', 'must have no path')
  .transform(url => url.origin);

const environment = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(10),
    DATABASE_TIMEOUT_MS: z.coerce.number().int().min(0).default(30_000),
    PUBLIC_URL: publicUrl,
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes('@'),
    ADAPTERS_MODULE: z.string().optional(),
    APPLE_APP_ID: z
      .string()
      .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must be <team id>.<bundle id>')
      .optional(),
    ANDROID_APP_ID: z.string().default('app.benchpot'),
    ANDROID_CERT_FINGERPRINTS: z
      .string()
      .transform(list => list.toUpperCase().split(/\s*,\s*/))
      .pipe(z.array(z.string().regex(SHA256_FINGERPRINT, 'must be SHA-256 fingerprints')))
      .optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .refine(
    ({ PUBLIC_URL, TRUSTED_PROXIES }) => PUBLIC_URL.startsWith('http:') || TRUSTED_PROXIES > 0,
    {
      path: ['TRUSTED_PROXIES'],
      error: 'must count the proxies that terminate TLS, or all clients share one rate limit',
      when: ({ issues }) => issues.length === 0,
    },
  );

export type Settings = z.infer<typeof environment>;

/** Throws an error that lists every missing or invalid variable. An empty variable counts as unset. */
export function readSettings(variables: Record<string, string | undefined>): Settings {
  const definedVariables = Object.fromEntries(
    Object.entries(variables).filter(([, value]) => value),
  );
  const { data, error } = environment.safeParse(definedVariables, {
    error: issue => (issue.input === undefined ? 'is required' : undefined),
  });
  if (data) return data;
  const lines = error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
  throw new Error(['Invalid settings (see .env.example):', ...lines].join('\n'));
}
