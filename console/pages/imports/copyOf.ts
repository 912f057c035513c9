import { MAX_FILE_BYTES } from '../../../contract/imports.rules';
import { Refusal } from '../../api/client';

/** The server tells a workbook from text by its bytes, so the type that a browser guesses is dropped. */
export async function copyOf(file: File): Promise<File> {
  if (file.size > MAX_FILE_BYTES) throw new Refusal({ error: 'too_large', message: '' });
  return new File([await file.arrayBuffer()], file.name, { type: 'text/csv' });
}
