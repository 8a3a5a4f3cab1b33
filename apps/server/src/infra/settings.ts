import { fileURLToPath } from 'node:url';
import * as v from 'valibot';
import { StartupError } from './startup-error';

export interface Settings {
  trial: boolean;
  /** Whether people reach the server over HTTPS, which decides how strict cookies and headers are. */
  https: boolean;
  tokenSecret: string;
  webDir: string;
  rateLimitFactor: number;
  platformShareBp: number;
  vatExemptionWording: string;
  mapTiles: { url: string; credit: string } | null;
}

function whole(max: number, fallback: number): v.GenericSchema<string | undefined, number> {
  const problem = `must be a whole number from 0 to ${max}`;
  const schema = v.pipe(v.string(), v.digits(problem), v.toNumber(), v.maxValue(max, problem));
  return v.optional(schema, String(fallback));
}

const POSITIVE = 'must be a number above 0';

const common = {
  PORT: whole(65_535, 3000),
  WEB_DIR: v.optional(v.string(), fileURLToPath(new URL('../../../mobile/dist', import.meta.url))),
  RATE_LIMIT_FACTOR: v.optional(
    v.pipe(v.string(), v.toNumber(POSITIVE), v.gtValue(0, POSITIVE)),
    '1',
  ),
  MAP_TILES_URL: v.optional(
    v.pipe(
      v.string(),
      v.regex(/^https:\/\/[\w.:-]+\/.*{z}/, 'must be like https://example.com/{z}/{x}/{y}.png'),
    ),
  ),
  MAP_TILES_CREDIT: v.optional(v.string(), ''),
  PLATFORM_SHARE_BP: whole(10_000, 0),
  VAT_EXEMPTION_WORDING: v.optional(v.string(), 'TVA non applicable, art. 293 B du CGI'),
};

export const TrialEnvironment = v.object({ ...common, DATA_DIR: v.optional(v.string(), '.data') });

export const ServiceEnvironment = v.object(
  {
    ...common,
    HOST: v.optional(v.string(), '127.0.0.1'),
    FILES_DIR: v.optional(v.string(), '.files'),
    DATABASE_URL: v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, 'must start with postgres://')),
    PUBLIC_URL: v.pipe(
      v.string(),
      v.regex(
        /^(https:\/\/[^/]+|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?)\/?$/,
        'must be like https://example.com',
      ),
    ),
    PAYMENT_PROVIDER: v.literal('local', 'must be "local", the only provider so far'),
    TOKEN_SECRET: v.pipe(v.string(), v.minLength(32, 'must have at least 32 characters')),
  },
  'is missing',
);

/** Names every setting that is wrong, and never repeats a value: it may be a secret. */
export function readEnvironment<Schema extends v.GenericSchema>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): v.InferOutput<Schema> {
  const set = Object.entries(environment).filter(([, value]) => value !== '');
  const result = v.safeParse(schema, Object.fromEntries(set), { abortPipeEarly: true });
  if (result.success) return result.output;
  const problems = result.issues.map((issue) => `${v.getDotPath(issue) ?? ''} ${issue.message}.`);
  throw new StartupError(problems.join('\n'));
}

export function settingsFrom(
  environment: Omit<v.InferOutput<typeof TrialEnvironment>, 'DATA_DIR'>,
  mode: Pick<Settings, 'trial' | 'https' | 'tokenSecret'>,
): Settings {
  return {
    ...mode,
    mapTiles: environment.MAP_TILES_URL
      ? { url: environment.MAP_TILES_URL, credit: environment.MAP_TILES_CREDIT }
      : null,
    webDir: environment.WEB_DIR,
    rateLimitFactor: environment.RATE_LIMIT_FACTOR,
    platformShareBp: environment.PLATFORM_SHARE_BP,
    vatExemptionWording: environment.VAT_EXEMPTION_WORDING,
  };
}
