import { resolve } from 'node:path';
import { Argument, type Command, InvalidArgumentError } from 'commander';
import { camelCase } from 'es-toolkit';
import type { z } from 'zod';
import { IMPORT_KINDS } from '../importers/kinds';
import { normalizeKeyword } from '../importers/parsers/keywords';

export const KIND_ARGUMENT = new Argument('<kind>', 'the kind of data').choices(IMPORT_KINDS);

export function createArgumentParser(schema: z.ZodType<string>): (text: string) => string {
  return (text) => {
    const result = schema.safeParse(text);
    if (!result.success) throw new InvalidArgumentError(`${result.error.issues[0]?.message}.`);
    return result.data;
  };
}

/** npm runs a script in the repository root, and puts the directory of the user's shell in INIT_CWD. */
export function resolveUserPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}

/**
 * npm takes every option that no `--` precedes, and only sets a variable such as `npm_config_dry_run`.
 * Without its options, a dry run would import, and a `--partial` file would zero the stock that it lacks.
 */
export function assertOptionsNotTakenByNpm(command: Command): void {
  const variableKeys = Object.entries(process.env).flatMap(([name, value]) =>
    value && value !== 'false' ? normalizeKeyword(name) : [],
  );
  const takenName = ['dry-run', ...command.options.map((option) => option.name())].find(
    (name) =>
      variableKeys.includes(normalizeKeyword(`npm_config_${name}`)) &&
      command.getOptionValueSource(camelCase(name)) !== 'cli',
  );
  if (!takenName) return;
  throw new Error(
    `Nothing was done, because npm took --${takenName} for itself. Put -- before the command: npm run admin -- <command>.`,
  );
}
