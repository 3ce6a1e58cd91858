import execa from 'execa';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { getPorts, type Ports } from '../ports';
import { loadSampleData } from '../sample-data/load-sample-data';
import { TEST_LOGINS } from '../sample-data/test-logins';
import { startDevServer } from '../server/dev-server';
import { runCommand } from '../tooling/command';
import { startEmulators } from '../tooling/emulators';
import { configureEnvironment, DEV_DATA_DIRECTORY, DEV_DIRECTORY, readPortOffset } from '../tooling/environment';
import { assertPortsFree, SetupError } from '../tooling/prerequisites';

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const address =
    process.env.BACKLANE_LAN_HOST ?? addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address)
    throw new SetupError('No LAN address was found. Join the network of the phone, or set BACKLANE_LAN_HOST.');
  return address;
}

function printSummary(host: string, ports: Ports, logPath: string): void {
  console.log(`\nApp:        http://${host}:${ports.app}`);
  console.log(`Dev inbox:  http://${host}:${ports.devServer}/inbox`);
  console.log(`Server log: ${logPath}\n\nTest logins:`);
  for (const { email, password, role } of TEST_LOGINS) console.log(`  ${email.padEnd(28)} ${password}  (${role})`);
  console.log();
}

void runCommand(async (addCleanup) => {
  const { phone: servesPhone } = parseArgs({ options: { phone: { type: 'boolean' } } }).values;
  const portOffset = readPortOffset(0);
  const ports = getPorts(portOffset);
  const publicHost = servesPhone ? findLanAddress() : 'localhost';
  const host = servesPhone ? '0.0.0.0' : undefined;
  // Stored media URLs contain the host and port, so each origin has its own data.
  const dataDirectory = path.join(DEV_DATA_DIRECTORY, `${publicHost}-${ports.app}`);
  const mediaDirectory = path.join(dataDirectory, 'media');
  configureEnvironment(portOffset);
  if (servesPhone)
    Object.assign(process.env, { BACKLANE_LAN_HOST: publicHost, REACT_NATIVE_PACKAGER_HOSTNAME: publicHost });

  await assertPortsFree([ports.app]);
  await startDevServer({ portOffset, host, mediaDirectory }, addCleanup);
  const logPath = await startEmulators(
    { portOffset, host, dataDirectory: path.join(dataDirectory, 'emulators') },
    addCleanup,
  );
  await loadSampleData({ mediaDirectory, devServerOrigin: `http://${publicHost}:${ports.devServer}` });
  printSummary(publicHost, ports, logPath);

  const target = servesPhone ? ['--dev-client', '--lan'] : ['--web', '--localhost'];
  const metro = execa('expo', ['start', DEV_DIRECTORY, '--port', String(ports.app), ...target], {
    preferLocal: true,
    stdio: 'inherit',
    env: { ...process.env, BROWSER: 'none' },
    reject: false,
  });
  addCleanup(() => metro.kill());
  return (await metro).exitCode ?? 0;
});
