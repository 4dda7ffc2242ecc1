import { networkInterfaces } from 'node:os';
import { TEST_LOGINS } from '../sampleData/testLogins';

function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}

export function printInstructions(port: number): void {
  const lanAddress = findLanAddress();
  console.log(
    [
      '',
      `Coilside is running with sample data at http://localhost:${port}`,
      ...(lanAddress ? [`On a phone in the same network, use ${lanAddress} in place of localhost.`] : []),
      '',
      'Test logins (the emailed code appears here, and in a browser on this computer):',
      ...Object.values(TEST_LOGINS).map(({ email, description }) => `  ${email.padEnd(22)}${description}`),
      '',
      'Try serial AB1234CD or compressor ZP31K5E-PFV-830. Ctrl-C stops everything.',
      '',
    ].join('\n'),
  );
}
