import { describeCompressorPlate, renderNameplate } from '@coilside/dev/sampleData/renderNameplate';
import bwip from 'bwip-js/node';
import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';
import { createTextRecognizer, RecognizerBusyError } from '../src/integrations/ocr/textRecognizer';
import { selectSimilarModels } from '../src/models/nameplateModels';
import { refreshSearchIndex } from '../src/search/refreshSearchIndex';
import { createApiCatalog } from './support/apiScenario';
import { createTestUser } from './support/fixtures';
import { BLANK_PHOTO, createBlankImage, FAKE_TEXT_RECOGNIZER } from './support/photoFixtures';
import { setUpTestServer, startScopedServer } from './support/testServer';

// The worker's low priority makes it wait for every other test that runs meanwhile.
const OCR_TIMEOUT_MS = 300_000;

const server = await setUpTestServer({
  services: { textRecognizer: createTextRecognizer({ timeoutMs: OCR_TIMEOUT_MS }) },
});
await createApiCatalog(server);
await server.database.transaction().execute(refreshSearchIndex);
const user = await createTestUser(server);
const postPhoto = (file, { client } = user) => client.post('/nameplates/read').type('image/jpeg').send(file);

describe('with the real engine', { timeout: OCR_TIMEOUT_MS }, () => {
  test('reads a compressor plate that is upside down', async () => {
    const plate = await renderNameplate(describeCompressorPlate('ZP31K5E-PFV-830', 'R-410A', '73'));
    const { body } = await postPhoto(await sharp(plate).rotate(180).webp().toBuffer()).expect(200);
    expect(body).toMatchObject({
      kind: 'compressor',
      model: { candidates: ['ZP31K5E-PFV-830'], isConfident: true },
      ...{ serial: '04F61827B', voltage: '208-230', phase: 1, refrigerant: 'R-410A', lra: 73 },
    });
    expect(body.regions.find(({ field }) => field === 'model').corners[0].y).toBeGreaterThan(0.5);
  });

  test("reads a unit's plate and its barcode from a JPEG with an EXIF orientation", async () => {
    const plate = { title: 'AIR CONDITIONER', model: 'NAC14030A', serial: '', ratings: {}, footer: '' };
    const barcode = await bwip.toBuffer({
      bcid: 'qrcode',
      text: 'S/N: AB1234CD',
      backgroundcolor: 'FFFFFF',
      padding: 8,
      scale: 3,
    });
    const image = await sharp(await renderNameplate(plate))
      .composite([{ input: barcode, left: 850, top: 480 }])
      .toBuffer();
    const file = await sharp(image).rotate(270).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { body } = await postPhoto(file).expect(200);
    expect([body.kind, body.model.candidates[0], body.serial]).toEqual(['unit', 'NAC14030A', 'AB1234CD']);
  });

  test('answers a photo without text with no candidates', async () => {
    const file = await createBlankImage(400, 40).toColourspace('grey16').ensureAlpha().png().toBuffer();
    expect((await postPhoto(file).expect(200)).body.model).toMatchObject({
      candidates: [],
      isConfident: false,
    });
  });
});

test('finds catalog models by their folded spelling', async () => {
  expect(await selectSimilarModels(server.database, ['2P3K5EPV830', 'NAC14030A', 'XXXXXXXX'])).toEqual([
    { model: 'NAC14030A', kind: 'unit' },
    { model: 'ZP31K5E-PFV', kind: 'compressor' },
  ]);
});

test.each([
  ['an empty body', 415, 'JPEG, PNG or WebP', async () => Buffer.alloc(0)],
  ['an SVG', 415, 'JPEG, PNG or WebP', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
  ['a GIF', 415, 'image/gif', () => createBlankImage().gif().toBuffer()],
  ['a cut-off header', 415, 'corrupt', async () => BLANK_PHOTO.subarray(0, 30)],
  ['over 10 MB', 413, '10485760 bytes', async () => Buffer.concat([BLANK_PHOTO], 10 * 1024 * 1024 + 1)],
  [
    'over 50 megapixels',
    413,
    '8000 x 6300',
    () => createBlankImage(8000, 6300).jpeg({ optimiseCoding: false }).toBuffer(),
  ],
])('refuses %s with %i', async (_name, status, detail, createFile) => {
  const response = await fetch(`${server.origin}/api/nameplates/read`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${user.token}` },
    body: await createFile(),
  });
  expect(await response.json()).toMatchObject({ status, detail: expect.stringContaining(detail) });
});

test('limits a user to 120 reads an hour, not counting those that found the queue full', async () => {
  const recognizeText = vi.fn(FAKE_TEXT_RECOGNIZER.recognizeText);
  const fakeServer = await startScopedServer(server.databaseUrl, {
    services: { textRecognizer: { ...FAKE_TEXT_RECOGNIZER, recognizeText } },
  });
  const [first, second] = [await createTestUser(fakeServer), await createTestUser(fakeServer)];
  recognizeText
    .mockRejectedValueOnce(new RecognizerBusyError('Full'))
    .mockRejectedValueOnce(new Error('Exited'));
  expect((await postPhoto(BLANK_PHOTO, first).expect(503).expect('Retry-After', '10')).body.code).toBe(
    'reader_busy',
  );
  expect((await postPhoto(BLANK_PHOTO, first).expect(503)).body.code).toBe('reader_failed');
  for (let count = 1; count < 120; count++) await postPhoto(BLANK_PHOTO, first).expect(200);
  await postPhoto(BLANK_PHOTO, first).expect(429);
  await postPhoto(BLANK_PHOTO, second).expect(200);
});
