import { concurrently } from 'concurrently';
import which from 'which';

const WITHOUT_SERVER =
  'The station and log work without it; accounts, reporting and presence do not.';

const commands = [
  { name: 'preview', command: 'vite --config dev/browser/vite.config.mts' },
  { name: 'metro', command: 'react-native start --no-interactive' },
];

if (which.sync('go', { nothrow: true })) {
  commands.push({ name: 'server', command: 'go -C server run ./cmd/devserver' });
} else {
  console.warn(`Go is missing, so the server does not start. ${WITHOUT_SERVER}`);
}

console.log('Preview: http://localhost:5173\nMetro:   http://localhost:8081\nCtrl-C stops all.');

const { commands: processes, result } = concurrently(commands, { prefixColors: 'auto' });

// The server prints its own address, or names the missing PostgreSQL or Redis before it exits.
processes
  .find(({ name }) => name === 'server')
  ?.close.subscribe(({ exitCode, killed }) => {
    if (exitCode !== 0 && !killed) {
      console.warn(`The server is not running. ${WITHOUT_SERVER}`);
    }
  });

result.catch(() => {
  process.exitCode = 1;
});
