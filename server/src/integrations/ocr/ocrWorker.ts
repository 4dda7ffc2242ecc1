// The entry point of the OCR process. It answers each photo that it receives with a RecognizedText.
import { loadOcrEngine } from './ocrEngine';
import { recognizePhoto } from './recognizePhoto';

const engine = loadOcrEngine();

async function answerMessage(file: Uint8Array): Promise<void> {
  process.send?.(await recognizePhoto(await engine, file));
}

// A rejection ends the process, since WebAssembly state is not reliable after a failure.
process.on('message', (file: Uint8Array) => void answerMessage(file));
process.on('disconnect', () => process.exit());
