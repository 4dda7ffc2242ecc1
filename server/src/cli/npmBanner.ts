import { fstatSync, writeSync } from 'node:fs';

const STDOUT_DESCRIPTOR = 1;

/** Returns the size of what `npm run` prints before a script, if standard output is a file that holds only that. */
function getBannerSize(): number {
  const { npm_package_name, npm_package_version, npm_lifecycle_event, npm_lifecycle_script } = process.env;
  const command = [npm_lifecycle_script, ...process.argv.slice(2)].join(' ');
  const banner = `\n> ${npm_package_name}@${npm_package_version} ${npm_lifecycle_event}\n> ${command}\n\n`;
  const output = fstatSync(STDOUT_DESCRIPTOR);
  return output.isFile() && output.size === Buffer.byteLength(banner) ? output.size : 0;
}

/**
 * In `npm run admin -- export orders > orders.csv`, npm writes its banner to the file first. No npm setting hides it
 * without hiding npm's errors too. This writes the first bytes of `chunks` over the banner, and yields the others.
 */
export async function* overwriteNpmBanner(chunks: AsyncIterable<string>): AsyncGenerator<Buffer> {
  let bannerSize = getBannerSize();
  for await (const chunk of chunks) {
    const bytes = Buffer.from(chunk);
    const coversBanner = bannerSize > 0 && bytes.length >= bannerSize;
    yield coversBanner ? bytes.subarray(writeSync(STDOUT_DESCRIPTOR, bytes, 0, bannerSize, 0)) : bytes;
    bannerSize = 0;
  }
}
