import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { noop } from 'es-toolkit';
import { FeedError } from './feedError.js';

export const MAX_RECORD_SIZE = 1_000_000;

/** Yields `{ line, cells }` for each record of a text stream that is not blank. */
export async function* readDelimitedRecords(textStream, { delimiter, isQuoted = false }) {
  const parser = parse({
    delimiter,
    quote: isQuoted ? '"' : null,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: MAX_RECORD_SIZE,
  });

  let line = 0;
  try {
    // Errors reach the loop below, so the pipeline's callback has nothing to do.
    for await (const cells of pipeline(textStream, parser, noop)) {
      line += 1;
      if (cells.some((cell) => cell.trim() !== '')) yield { line, cells };
    }
  } catch (error) {
    throw error instanceof CsvError ? new FeedError(error.message, { cause: error }) : error;
  }
}
