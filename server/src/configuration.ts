import { resolve } from 'node:path';

import * as z from 'zod';

import { type ProviderConfiguration, providerEnvironmentSchema } from './devices/configuration';

export interface RateLimits {
  /** Per IP address and server process. */
  requestsPerMinute: number;
  /** Per account in 15 minutes, across processes. */
  attemptsPerAccount: number;
  /** Per IP address in 15 minutes, across processes. */
  attemptsPerAddress: number;
}

export interface Configuration {
  databaseUrl: string;
  /** The address that phones and emailed links use, without a trailing slash. */
  publicUrl: string;
  /** Signs access tokens and media URLs. */
  tokenSecret: string;
  accessTokenLifetimeSec: number;
  mediaDirectory: string;
  supportEmail: string;
  privacyPolicyUrl: string;
  trustedProxyCount: number;
  rateLimits: RateLimits;
  providers: ProviderConfiguration;
}

interface ProductionConfiguration extends Configuration {
  host: string;
  port: number;
  logLevel: string;
  smtpUrl: string;
  mailFrom: string;
}

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  TOKEN_SECRET: z.string().min(32, 'must have at least 32 characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  MEDIA_DIRECTORY: z.string(),
  SUPPORT_EMAIL: z.email(),
  PRIVACY_POLICY_URL: z.url({ protocol: /^https?$/ }),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(1200),
});

function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const nonEmptyVariables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const result = schema.safeParse(nonEmptyVariables, {
    error: ({ input }) => (input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
  throw new Error(['Invalid configuration:', ...lines].join('\n'));
}

/** Throws an error that names every missing or invalid variable. */
export function readConfiguration(environment: NodeJS.ProcessEnv): ProductionConfiguration {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    tokenSecret: variables.TOKEN_SECRET,
    accessTokenLifetimeSec: 15 * 60,
    mediaDirectory: resolve(variables.MEDIA_DIRECTORY),
    supportEmail: variables.SUPPORT_EMAIL,
    privacyPolicyUrl: variables.PRIVACY_POLICY_URL,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    rateLimits: {
      requestsPerMinute: variables.REQUESTS_PER_MINUTE,
      attemptsPerAccount: 10,
      attemptsPerAddress: 100,
    },
    providers: parseEnvironment(providerEnvironmentSchema, environment),
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
  };
}
