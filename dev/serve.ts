import { runExpo } from './hosting/expo';

const port = process.env.PORT || '8081';
if (!/^\d+$/.test(port) || Number(port) < 1 || Number(port) > 65_535) {
  console.error(`PORT must be a number from 1 to 65535, not "${port}".`);
  process.exit(1);
}

const expo = runExpo('start', ['--localhost', '--port', port]);
console.log(`\nEyot's simulated phone: http://localhost:${port}`);
console.log('The first load takes about half a minute. PORT chooses another port.\n');

for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
expo.on('exit', (code) => process.exit(code ?? 0));
