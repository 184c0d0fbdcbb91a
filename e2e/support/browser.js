import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const paths = CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true }));
  const executablePath = process.env.CHROMIUM_PATH || paths.find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  // No host but this machine resolves, so a page cannot reach an external address.
  args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'],
};

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'ko-KR',
  // Not Korea, so that a date formatted in the phone's own time zone fails a test.
  timezoneId: 'America/Los_Angeles',
};
