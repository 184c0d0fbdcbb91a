import { DEMO_MODERATOR, DEMO_PASSWORD, DEMO_USER } from '../demo/accounts.js';
import { BOARD_FAULTS } from '../simulator/boards/createBoardSimulator.js';
import { markup } from '../simulator/markup.js';

const SAMPLE_TITLE = '[G마켓] 애플 에어팟 프로 2세대 USB-C (229,000원/무료)';

const renderButton = (action, label) =>
  markup`<form method="post" action="/dev/${action}"><button>${label}</button></form>`;

const renderOption = (value, label, isSelected) =>
  markup`<option value="${value}" ${isSelected && 'selected'}>${label}</option>`;

function renderTable(title, rows) {
  const renderRow = (cells) => markup`<tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`;
  const table = rows.length > 0 ? markup`<table>${rows.map(renderRow)}</table>` : 'None yet.';
  return markup`<section><h2>${title}</h2>${table}</section>`;
}

function renderPostForm(sources) {
  return markup`<section><h2>Post a deal</h2>
    <form method="post" action="/dev/posts">
      <select name="board" aria-label="Board">
        ${sources.map(({ board, name }) => renderOption(board, name))}
      </select>
      <input name="title" aria-label="Title" value="${SAMPLE_TITLE}" required>
      <button>Post and poll</button>
    </form></section>`;
}

function describeSource({ board, name, fault, consecutiveFailures, lastError }) {
  const faultForm = markup`<form method="post" action="/dev/boards/${board}/fault">
    <select name="fault" aria-label="Fault of ${board}">
      ${renderOption('', 'working')}
      ${BOARD_FAULTS.map((option) => renderOption(option, option, option === fault))}
    </select><button>Apply</button></form>`;
  return [
    name,
    lastError ? `${consecutiveFailures} failed poll(s): ${lastError}` : 'ok',
    faultForm,
  ];
}

function describePost({ board, postId, title, status }) {
  const endButton = renderButton(`boards/${board}/posts/${postId}/end`, 'End and poll');
  return [board, title, status === 'active' ? endButton : status];
}

export function renderControlPanel({ sources, posts, messages, pushes }) {
  const logins = [DEMO_USER, DEMO_MODERATOR].map(({ email }) => [email, DEMO_PASSWORD]);
  const codes = messages.map(({ to, code }) => [to, code]);
  const notifications = pushes.map(({ title, body }) => [title, body]);
  return markup`<!doctype html>
    <html lang="en">
    <meta charset="utf-8"><meta name="viewport" content="width=device-width">
    <title>살각 dev page</title><link rel="stylesheet" href="/dev/page.css">
    <header><h1>살각 dev page</h1>${renderButton('polls', 'Poll all boards now')}</header>
    ${renderPostForm(sources)}
    ${renderTable('Sign-in codes', codes)}
    ${renderTable('Pushes', notifications)}
    ${renderTable('Boards', sources.map(describeSource))}
    ${renderTable('Latest posts', posts.map(describePost))}
    ${renderTable('Test logins', logins)}
    </html>`;
}
