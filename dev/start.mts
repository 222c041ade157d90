import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanAddress) throw new Error('--lan needs a network interface with an IPv4 address');
  return lanAddress.address;
}

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are missing. Run `npm ci --prefix server` first.");
  process.exit(1);
}

const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
const apiPort = process.env.PORT ?? '3000';
const appPort = process.env.APP_PORT ?? '8081';
const dataDirectory = process.env.DEV_DATA_DIRECTORY;

const host = isLan ? findLanAddress() : '127.0.0.1';

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'npm --prefix server run --silent dev',
      env: {
        HOST: isLan ? '0.0.0.0' : '127.0.0.1',
        PORT: apiPort,
        DEV_DATA_DIRECTORY: dataDirectory && resolve(dataDirectory),
      },
    },
    {
      name: 'app',
      command: `expo start dev --dev-client --port ${appPort} ${isLan ? '--lan' : '--localhost'}`,
      env: {
        EXPO_PUBLIC_API_URL: `http://${host}:${apiPort}`,
        REACT_NATIVE_PACKAGER_HOSTNAME: isLan ? host : undefined,
        // A lazy bundle's URL is relative to dev/, so it cannot address a module in ../src.
        EXPO_NO_METRO_LAZY: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);

console.log(`Browser preview: http://localhost:${appPort}`);
// Expo prints its QR code only to a terminal of its own.
console.log(
  isLan
    ? `Phone: in the development build, choose "Enter URL manually" and enter http://${host}:${appPort}`
    : 'Phone: run `npm run dev -- --lan`',
);
await result.catch(() => process.exit(1));
