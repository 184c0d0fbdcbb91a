import { Command, InvalidArgumentError } from 'commander';
import { unwrapLink } from '../malls/links/unwrapLink.js';
import { parseMallPage } from '../malls/pages/parseMallPage.js';
import { printJson, readInputFile } from './support.js';

function parseUrlArgument(value) {
  const url = unwrapLink(value);
  if (!url) throw new InvalidArgumentError('Expected an http or https URL.');
  return url;
}

export function createReadMallCommand() {
  return new Command('read-mall')
    .description('parse a saved product page or listing, and print its outcome and items')
    .argument('<url>', 'the URL of the page, which selects the parser', parseUrlArgument)
    .argument('<file>', 'the page as it was served')
    .option('--charset <charset>', 'the charset of its Content-Type header')
    .action(async (url, filePath, { charset }) => {
      printJson(parseMallPage({ url, charset, body: await readInputFile(filePath) }));
    });
}
