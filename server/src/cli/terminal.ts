const PROGRESS_INTERVAL_MS = 2000;

/** Shows control and text direction characters as escapes, so that a file's text cannot drive the terminal. */
function escapeControlCharacters(text: string): string {
  return text.replace(
    /(?!\n)[\p{Control}\p{Bidi_Control}]/gu,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function printLine(text = ''): void {
  console.log(escapeControlCharacters(text));
}

export function printError(text: string): void {
  console.error(escapeControlCharacters(text));
}

export function printTable(headers: string[], rows: (string | number | null)[][]): void {
  const lines = [headers, ...rows].map((cells) =>
    cells.map((cell) =>
      typeof cell === 'number' ? cell.toLocaleString('en-US') : (cell ?? '').replaceAll('\n', ' '),
    ),
  );
  const widths = headers.map((_, index) =>
    lines.reduce((width, cells) => Math.max(width, cells[index]?.length ?? 0), 0),
  );
  for (const cells of lines)
    printLine(
      cells
        .map((cell, index) => cell.padEnd(widths[index] ?? 0))
        .join('  ')
        .trimEnd(),
    );
}

/** Runs `task`, and prints its latest progress message at intervals, but only to a terminal: cron would mail it. */
export async function runWithProgress<Result>(
  task: (onProgress: (message: string) => void) => Promise<Result>,
): Promise<Result> {
  let pendingMessage: string | undefined;
  const timer = setInterval(() => {
    if (pendingMessage && process.stderr.isTTY) printError(`${pendingMessage}...`);
    pendingMessage = undefined;
  }, PROGRESS_INTERVAL_MS);
  try {
    return await task((message) => (pendingMessage = message));
  } finally {
    clearInterval(timer);
  }
}
