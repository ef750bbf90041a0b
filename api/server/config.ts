import { findFieldErrors } from '@shotline/core/common/validation';
import { number, object, string } from 'yup';

/** Settings that startServer needs. */
export interface ServerConfig {
  databaseUrl: string;
  mediaDirectory: string;
  host: string;
  port: number;
  /** Number of reverse proxies in front of the server. */
  trustProxy: number;
  corsOrigins: string[];
}

interface ProductionConfig extends ServerConfig {
  smtpUrl: string;
  mailFrom: string;
  smsWebhookUrl?: string;
}

const urlSchema = string().test('invalid', (value) => value === undefined || URL.canParse(value));

const environmentSchema = object({
  DATABASE_URL: string()
    .required()
    .matches(/^postgres(ql)?:\/\//),
  MEDIA_DIRECTORY: string().required(),
  SMTP_URL: urlSchema.required().matches(/^smtps?:\/\//),
  MAIL_FROM: string().required().matches(/.@./),
  HOST: string().default('127.0.0.1'),
  PORT: number().integer().min(0).max(65_535).default(4000),
  SMS_WEBHOOK_URL: urlSchema.matches(/^https?:\/\//),
  TRUST_PROXY: number().integer().min(0).default(0),
  CORS_ORIGINS: string().default(''),
});

type Environment = ReturnType<typeof environmentSchema.validateSync>;

/** Validates the variables in `names`. The error names variables and omits values, which can hold passwords. */
export function readEnvironment<Name extends keyof Environment>(
  source: NodeJS.ProcessEnv,
  names: Name[],
): Pick<Environment, Name> {
  const schema = environmentSchema.pick(names);
  const values = schema.cast(Object.fromEntries(names.map((name) => [name, source[name] || undefined])), {
    assert: false,
  });
  const fieldErrors = findFieldErrors(schema, values);
  if (fieldErrors) {
    const descriptions = Object.entries(fieldErrors).map(
      ([name, { code }]) => `${name} is ${code === 'required' ? 'missing' : 'invalid'}`,
    );
    throw new Error(`Invalid configuration: ${descriptions.join(', ')}`);
  }
  return values as Pick<Environment, Name>;
}

export function loadConfig(source: NodeJS.ProcessEnv): ProductionConfig {
  const environment = readEnvironment(source, Object.keys(environmentSchema.fields) as (keyof Environment)[]);
  return {
    databaseUrl: environment.DATABASE_URL,
    mediaDirectory: environment.MEDIA_DIRECTORY,
    smtpUrl: environment.SMTP_URL,
    mailFrom: environment.MAIL_FROM,
    host: environment.HOST,
    port: environment.PORT,
    smsWebhookUrl: environment.SMS_WEBHOOK_URL,
    trustProxy: environment.TRUST_PROXY,
    corsOrigins: environment.CORS_ORIGINS.split(/[\s,]+/).filter(Boolean),
  };
}
