import { Worker } from 'node:worker_threads';
import { inTurn } from '../db/helpers';
import { ApiError } from '../errors';
import { WORKBOOK_WORKER } from '../paths';

const HEAP_MB = 512;
const TIMEOUT_MS = 60_000;

export type WorkbookAnswer = { csv: string } | { refusal: string };

export const TOO_LARGE =
  'The workbook is too large once it is unpacked. Split it, or save it as CSV.';

export const isWorkbook = (bytes: Buffer) => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

const takeTurn = inTurn();

/** The first sheet, as the CSV that Excel would save. It is read in a thread with limits of its own. */
export async function workbookAsCsv(bytes: Buffer): Promise<string> {
  const answer = await takeTurn(async () => {
    const worker = new Worker(WORKBOOK_WORKER, {
      workerData: bytes,
      execArgv: [],
      resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
    });
    const timer = setTimeout(() => void worker.terminate(), TIMEOUT_MS);
    try {
      return await new Promise<WorkbookAnswer>((resolve, reject) => {
        const tooLarge = () => resolve({ refusal: TOO_LARGE });
        worker.once('message', resolve).once('exit', tooLarge);
        worker.once('error', (error: NodeJS.ErrnoException) =>
          error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? tooLarge() : reject(error),
        );
      });
    } finally {
      clearTimeout(timer);
      await worker.terminate();
    }
  });
  if ('refusal' in answer) throw new ApiError('invalid_file', answer.refusal);
  return answer.csv;
}
