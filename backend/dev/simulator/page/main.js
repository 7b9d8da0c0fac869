import { clearError, createElement, showError } from './dom.js';
import { createAccountsPanel } from './panels/accounts.js';
import { createAuthenticatorPanel } from './panels/authenticator.js';
import { createCallsPanel } from './panels/calls.js';
import { createChatsPanel } from './panels/chats.js';
import { createMailPanel } from './panels/mail.js';
import { createTemplatesPanel } from './panels/templates.js';

const POLL_INTERVAL_MS = 700;

/** Each panel is `{ title, element, refresh }`. The visible one is refreshed by polling. */
const panels = [
  createChatsPanel(),
  createCallsPanel(),
  createTemplatesPanel(),
  createMailPanel(),
  createAccountsPanel(),
  createAuthenticatorPanel(),
];

function getPanelHash(panel) {
  return `#${panel.title.toLowerCase()}`;
}

function getActivePanel() {
  return panels.find((panel) => getPanelHash(panel) === location.hash) ?? panels[0];
}

function showActivePanel() {
  const activePanel = getActivePanel();
  const tabs = panels.map((panel) =>
    createElement(
      'a',
      { role: 'tab', href: getPanelHash(panel), ariaSelected: panel === activePanel },
      panel.title,
    ),
  );
  document.querySelector('nav').replaceChildren(...tabs);
  document.querySelector('main').replaceChildren(activePanel.element);
}

async function pollActivePanel(hasPreviousPollFailed = false) {
  let hasFailed = false;
  try {
    await getActivePanel().refresh();
    if (hasPreviousPollFailed) clearError();
  } catch (error) {
    hasFailed = true;
    showError(`Couldn’t reach the simulator. Is “npm run dev” running? (${error.message})`);
  }
  setTimeout(pollActivePanel, POLL_INTERVAL_MS, hasFailed);
}

addEventListener('hashchange', showActivePanel);
addEventListener('unhandledrejection', (event) => showError(event.reason.message));
addEventListener('click', clearError, { capture: true });
showActivePanel();
pollActivePanel();
