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
        EXPO_PUBLIC_API_URL: `http://${isLan ? findLanAddress() : '127.0.0.1'}:${apiPort}`,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);

console.log(`Browser preview: http://localhost:${appPort}`);
await result.catch(() => process.exit(1));
