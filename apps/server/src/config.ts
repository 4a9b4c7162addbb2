import { createSecretKey } from "node:crypto";

import { z } from "zod";

const KEY_BYTES = 32;

const textSchema = z
  .string({ error: "is required" })
  .trim()
  .min(1, "is required");
const portSchema = z.coerce.number().int().min(0).max(65_535);

const keySchema = textSchema
  .transform((text) => Buffer.from(text, "base64"))
  .refine(
    (bytes) => bytes.length === KEY_BYTES,
    `must be ${KEY_BYTES} bytes in base64 (openssl rand -base64 ${KEY_BYTES})`,
  )
  .transform((bytes) => createSecretKey(bytes));

function isSecureUrl(text: string): boolean {
  const url = URL.parse(text);
  if (url?.protocol === "https:") return true;
  return (
    url?.protocol === "http:" &&
    ["localhost", "127.0.0.1", "[::1]"].includes(url.hostname)
  );
}

const secureUrlSchema = textSchema.refine(
  isSecureUrl,
  "must be an https URL, or http on loopback",
);

const parametersSchema = textSchema.transform((text) =>
  Object.fromEntries(new URLSearchParams(text)),
);

const environmentSchema = z.object({
  DATABASE_URL: textSchema.regex(
    /^postgres(ql)?:\/\//,
    "must be a postgres:// URL",
  ),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  HOST: textSchema.default("127.0.0.1"),
  PORT: portSchema.default(4000),
  METRICS_PORT: portSchema.optional(),
  PUBLIC_URL: secureUrlSchema,
  TRUST_PROXY_HOPS: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z
    .enum(["debug", "info", "warn", "error", "silent"])
    .default("info"),
  JOB_CONCURRENCY: z.coerce.number().int().min(0).default(2),
  ACCESS_TOKEN_KEY: keySchema,
  NATIONAL_ID_HMAC_KEY: keySchema,
  NATIONAL_ID_ENCRYPTION_KEY: keySchema,
  APP_REDIRECT_URIS: textSchema,
  EID_ISSUER: secureUrlSchema,
  EID_CLIENT_ID: textSchema,
  EID_CLIENT_SECRET: textSchema,
  EID_SCOPES: textSchema,
  EID_CURRENT_PARAMETERS: parametersSchema.default({}),
  EID_LEGACY_PARAMETERS: parametersSchema.optional(),
  EID_NATIONAL_ID_CLAIM: textSchema,
  EID_NAME_CLAIM: textSchema,
  EID_BIRTH_DATE_CLAIM: textSchema,
  EID_METHOD_CLAIM: textSchema,
  EID_LEGACY_METHOD_VALUE: textSchema.optional(),
  PUSH_GATEWAY_URL: textSchema.pipe(z.url({ protocol: /^https?$/ })),
  PUSH_IOS_TOPIC: textSchema,
  SUPPORT_PHONE: textSchema,
});

const configSchema = environmentSchema.transform((values) => ({
  databaseUrl: values.DATABASE_URL,
  databasePoolSize: values.DATABASE_POOL_SIZE,
  host: values.HOST,
  port: values.PORT,
  metricsPort: values.METRICS_PORT,
  publicUrl: values.PUBLIC_URL.replace(/\/+$/, ""),
  trustProxyHops: values.TRUST_PROXY_HOPS,
  logLevel: values.LOG_LEVEL,
  jobConcurrency: values.JOB_CONCURRENCY,
  accessTokenKey: values.ACCESS_TOKEN_KEY,
  nationalIdHmacKey: values.NATIONAL_ID_HMAC_KEY,
  nationalIdEncryptionKey: values.NATIONAL_ID_ENCRYPTION_KEY,
  appRedirectUris: values.APP_REDIRECT_URIS.split(",").map((uri) => uri.trim()),
  eid: {
    issuer: values.EID_ISSUER,
    clientId: values.EID_CLIENT_ID,
    clientSecret: values.EID_CLIENT_SECRET,
    scopes: values.EID_SCOPES,
    parameters: {
      current: values.EID_CURRENT_PARAMETERS,
      legacy: values.EID_LEGACY_PARAMETERS,
    },
    nationalIdClaim: values.EID_NATIONAL_ID_CLAIM,
    nameClaim: values.EID_NAME_CLAIM,
    birthDateClaim: values.EID_BIRTH_DATE_CLAIM,
    methodClaim: values.EID_METHOD_CLAIM,
    legacyMethodValue: values.EID_LEGACY_METHOD_VALUE,
  },
  push: {
    gatewayUrl: values.PUSH_GATEWAY_URL,
    iosTopic: values.PUSH_IOS_TOPIC,
  },
  supportPhone: values.SUPPORT_PHONE,
}));

export type Config = z.output<typeof configSchema>;

export class ConfigError extends Error {}

/** An empty variable counts as unset. The error names each invalid variable. */
export function loadConfig(
  environment: Record<string, string | undefined>,
): Config {
  const setVariables = Object.entries(environment).filter(([, value]) => value);
  const result = configSchema.safeParse(Object.fromEntries(setVariables));
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    ({ path, message }) => `  ${path.join(".")}: ${message}`,
  );
  throw new ConfigError(`Invalid configuration:\n${problems.join("\n")}`);
}
