import { Argument, Command, InvalidArgumentError } from 'commander';
import iconv from 'iconv-lite';
import { systemClock } from '../core/clock.js';
import { DEFAULT_FEED_ENCODING, FEED_FORMATS, parseFeed } from '../malls/feeds/parseFeed.js';
import { openInputFile } from './support.js';

function parseEncodingOption(value) {
  if (iconv.encodingExists(value)) return value;
  throw new InvalidArgumentError('Expected an encoding such as utf-8 or euc-kr.');
}

async function printFeed(format, filePath, { encoding }) {
  const file = await openInputFile(filePath);
  const rows = parseFeed(file.createReadStream(), { format, encoding, now: systemClock.now() });
  for await (const { line, item, error } of rows) {
    if (item) {
      console.log(JSON.stringify(item));
    } else {
      console.error(`line ${line}: ${error}`);
      process.exitCode = 1;
    }
  }
}

export function createReadFeedCommand() {
  return new Command('read-feed')
    .description('parse a saved product feed: print one JSON item a line, and report invalid rows')
    .addArgument(new Argument('<format>', 'the format of the feed').choices(FEED_FORMATS))
    .argument('<file>', 'the feed as it was served')
    .option(
      '--encoding <name>',
      'the encoding of the feed',
      parseEncodingOption,
      DEFAULT_FEED_ENCODING,
    )
    .action(printFeed);
}
