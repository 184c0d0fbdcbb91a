import { Argument, Command, InvalidArgumentError, Option } from 'commander';
import { z } from 'zod';
import { BOARD_NAMES } from '../boards/index.js';
import { parseListPage } from '../boards/parseListPage.js';
import { parsePostPage } from '../boards/parsePostPage.js';
import { systemClock } from '../core/clock.js';
import { isChallengePage } from '../core/http/isChallengePage.js';
import { loadHtml } from '../core/http/loadHtml.js';
import { printJson, readInputFile } from './support.js';

function parseTimeOption(text) {
  if (z.iso.datetime({ offset: true }).safeParse(text).success) return new Date(text);
  throw new InvalidArgumentError('Expected an ISO 8601 time such as 2026-07-04T21:10:00+09:00.');
}

function parseStatusOption(text) {
  if (/^[1-5]\d\d$/.test(text)) return Number(text);
  throw new InvalidArgumentError('Expected an HTTP status such as 404.');
}

function createBoardCommand(name) {
  return new Command(name)
    .addArgument(new Argument('<board>', 'the site that served the page').choices(BOARD_NAMES))
    .argument('<file>', 'the saved page, in its original encoding')
    .addOption(
      new Option('--at <time>', 'when the page was saved, for times such as "23:58"')
        .argParser(parseTimeOption)
        .default(systemClock.now(), 'now'),
    );
}

function classifyOutcome(body, isParsed) {
  if (isParsed) return 'ok';
  return isChallengePage(loadHtml(body)) ? 'blocked' : 'unrecognized';
}

export function createReadListCommand() {
  return createBoardCommand('read-list')
    .description('print the posts that the collector finds in a saved list page')
    .action(async (board, filePath, { at }) => {
      const body = await readInputFile(filePath);
      const posts = parseListPage(board, { body }, at);
      printJson({ outcome: classifyOutcome(body, posts.length > 0), posts });
    });
}

export function createReadPostCommand() {
  return createBoardCommand('read-post')
    .description('print what the collector finds in a saved post page')
    .option('--status <code>', 'the HTTP status that came with the page', parseStatusOption, 200)
    .action(async (board, filePath, { at, status }) => {
      const body = await readInputFile(filePath);
      const details = parsePostPage(board, { status, body }, at);
      const { commentTexts = [], ...fields } = details ?? { status: null };
      printJson({
        outcome: classifyOutcome(body, details !== null),
        ...fields,
        shopUrl: fields.shopUrl ?? null,
        comments: commentTexts.length,
      });
    });
}
