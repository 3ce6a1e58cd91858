import { detect } from 'detect-port';
import { existsSync } from 'node:fs';
import which from 'which';

/** A problem with the machine's set-up. `message` is one line that says what to do. */
export class SetupError extends Error {}

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_CHROMIUM_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findCommand(command: string): string | null {
  return which.sync(command, { nothrow: true });
}

export function assertEmulatorsInstalled(): void {
  if (!findCommand('firebase')) {
    throw new SetupError('The Firebase CLI is not on PATH. Install it with: npm install -g firebase-tools');
  }
  if (!findCommand('java')) {
    throw new SetupError('Java is not on PATH. Install a JDK (21 or newer) for the Firestore emulator.');
  }
}

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(findCommand).find(Boolean) ??
    MACOS_CHROMIUM_PATHS.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new SetupError('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its binary.');
  return executablePath;
}

export async function assertPortsFree(ports: number[]): Promise<void> {
  for (const port of ports) {
    if ((await detect({ port, hostname: '127.0.0.1' })) !== port) {
      throw new SetupError(`Port ${port} is in use. Stop the process that holds it, or set BACKLANE_PORT_OFFSET=300.`);
    }
  }
}
