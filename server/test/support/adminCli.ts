import { noop } from 'es-toolkit';
import { afterEach, beforeEach, vi } from 'vitest';
import { runAdminCommand } from '../../src/cli/runAdminCommand';

/** Returns a function that runs the command line in this process, in the input directory of an import fixture. */
export function useAdminCli(fixture) {
  beforeEach(() => {
    vi.stubEnv('DATABASE_URL', fixture.databaseUrl);
    vi.stubEnv('INIT_CWD', fixture.inputDirectory);
    vi.stubEnv('FILES_DIRECTORY', fixture.filesDirectory);
  });
  afterEach(() => vi.unstubAllEnvs());

  return async function runAdmin(args, databaseUrl = fixture.databaseUrl) {
    vi.stubEnv('DATABASE_URL', databaseUrl);
    const spies = ['log', 'error'].map((method) => vi.spyOn(console, method).mockImplementation(noop));
    const exitCode = await runAdminCommand(args);
    const [stdout, stderr] = spies.map((spy) => spy.mock.calls.join('\n'));
    for (const spy of spies) spy.mockRestore();
    return { exitCode, stdout, stderr };
  };
}
