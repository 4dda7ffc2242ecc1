/** What the global setup has prepared for every worker of a run. */
interface RunState {
  /** The database that each test copies. */
  templateName: string;
  /** Removed when the run ends. */
  runDirectory: string;
  filesDirectory: string;
  webDirectory: string;
  adminDirectory: string;
}

export function setRunState(state: RunState) {
  process.env.COILSIDE_E2E_RUN = JSON.stringify(state);
}

export function getRunState(): RunState {
  return JSON.parse(process.env.COILSIDE_E2E_RUN!);
}
