import * as z from 'zod/mini';
import { NEA_URL } from './readings/agency';

/** One message for a setting, whatever is wrong with it. It never quotes the value, which may be a secret. */
const text = (pattern: RegExp, rule: string) =>
  z.string(`is required, and ${rule}`).check(z.regex(pattern, rule));

const httpUrl = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });

const PORT_RULE = 'must be a whole number from 0 to 65535';
const POLL_RULE = 'must be a number of seconds above 0, and at most 3600';
const PROXY_RULE =
  'must be off, true, or a list of addresses, CIDR ranges, loopback, linklocal or uniquelocal';

const SWITCHES = new Map(
  Object.entries({ true: true, on: true, 1: true, false: false, off: false, 0: false }),
);
const proxySchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);
const isProxyList = (value: string): boolean =>
  value.split(',').every((proxy) => proxySchema.safeParse(proxy.trim()).success);

const settingsSchema = z.object({
  DATABASE_URL: text(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'is required, and must be an smtp:// or smtps:// address' }),
  MAIL_FROM: text(/^[^@\n]+@[^@\s]+$/, 'must be a sender such as "Kiteday <hello@example.org>"'),
  AUTH_SECRET: text(/^.{32,}$/s, 'must be at least 32 characters'),
  HOST: z._default(z.string(), '127.0.0.1'),
  PORT: z._default(
    z.coerce.number(PORT_RULE).check(z.int(PORT_RULE), z.gte(0, PORT_RULE), z.lte(65535, PORT_RULE)),
    3000,
  ),
  AGENCY_URL: z._default(httpUrl, NEA_URL),
  AGENCY_API_KEY: z.optional(text(/^[!-~]+$/, 'must hold no spaces or special characters')),
  AGENCY_POLL_SECONDS: z._default(
    z.coerce.number(POLL_RULE).check(z.gt(0, POLL_RULE), z.lte(3600, POLL_RULE)),
    60,
  ),
  TRUST_PROXY: z.pipe(
    z
      ._default(z.string(), 'off')
      .check(z.refine((value) => SWITCHES.has(value) || isProxyList(value), PROXY_RULE)),
    z.transform((value) => SWITCHES.get(value) ?? value),
  ),
});

/** Throws one error that names every bad setting. A blank variable counts as unset. */
export function readSettings(env: Record<string, string | undefined>): z.infer<typeof settingsSchema> {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (data) return data;
  throw new Error(error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join('\n'));
}
