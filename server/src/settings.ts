import {LIMITS} from '@navmap/core';
import {z} from 'zod';

import {InputError} from './InputError';

const url = (protocol: RegExp, example: string) =>
  z
    .url({protocol, error: `must be an address like ${example}`})
    .refine(
      address => !/%(?![\da-f]{2})/i.test(address),
      'must write a % as %25',
    )
    .optional();

const proxySchema = z
  .union(
    [z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
    'must list addresses, ranges such as 10.0.0.0/8, or the word loopback',
  )
  .refine(range => !range.endsWith('/0'), 'must not trust every address');

const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  NAVMAP_SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.org'),
  NAVMAP_MAIL_FROM: z.string().includes('@', 'must hold an address').optional(),
  NAVMAP_SMS_URL: url(/^https?$/, 'https://sms.example.org/send'),
  NAVMAP_GTFS_RT_URL: z.string().optional(),
  NAVMAP_GTFS_RT_HEADER: z.string().optional(),
  NAVMAP_GTFS_RT_INTERVAL: z
    .string()
    .regex(/^[1-9]\d{0,2}$/, 'must be a whole number of seconds from 1 to 999')
    .transform(seconds => Number(seconds) * 1000)
    .optional(),
  NAVMAP_RATE_LIMIT: z
    .string()
    .regex(/^\d+$/, 'must be a whole number of requests a minute, or 0')
    .transform(Number)
    .default(LIMITS.requestsPerMinute),
  NAVMAP_TRUST_PROXY: z
    .string()
    .transform(list => list.split(/[\s,]+/))
    .pipe(z.array(proxySchema))
    .default([]),
});

/** An empty setting counts as unset. A wrong one is named, but not quoted: it may hold a password. */
export function readSettings(environment: NodeJS.ProcessEnv) {
  const {data, error} = environmentSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).map(([name, value]) => [
        name,
        value?.trim() || undefined,
      ]),
    ),
  );
  if (error) {
    const [{path, message}] = error.issues;
    throw new InputError(`${String(path[0])} ${message}.`);
  }
  return {
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.NAVMAP_SMTP_URL,
    mailFrom: data.NAVMAP_MAIL_FROM,
    smsUrl: data.NAVMAP_SMS_URL,
    busFeedUrl: data.NAVMAP_GTFS_RT_URL,
    busFeedHeader: data.NAVMAP_GTFS_RT_HEADER,
    busFeedPollMs: data.NAVMAP_GTFS_RT_INTERVAL,
    rateLimit: data.NAVMAP_RATE_LIMIT,
    trustedProxies: data.NAVMAP_TRUST_PROXY,
  };
}
export type Settings = ReturnType<typeof readSettings>;
