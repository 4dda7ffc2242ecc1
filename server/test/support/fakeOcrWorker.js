// Stands in for the OCR process. The text of each "photo" says what to do with it.
import { getPriority } from 'node:os';

process.on('message', (file) => {
  const command = Buffer.from(file).toString();
  if (command === 'crash') process.exit(1);
  if (command !== 'hang')
    process.send({ command, pid: process.pid, priority: getPriority(), environment: { ...process.env } });
});
