// Starts the server's dev entry, then Expo's once the server is ready. When one exits, so does the other.
import { spawn, spawnSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

const serverPort = process.env.PORT ?? '4000';
const childProcesses = [];

function stopAll(exitCode) {
  childProcesses.forEach((child) => child.kill());
  process.exit(exitCode);
}

function startProcess(command, commandArguments, options) {
  const child = spawn(command, commandArguments, options);
  childProcesses.push(child);
  child.on('exit', (exitCode) => stopAll(exitCode ?? 0));
  child.on('error', (error) => {
    console.error(`Cannot run ${command}: ${error.message}. The README lists what to install.`);
    stopAll(1);
  });
}

const isServerReady = () =>
  fetch(`http://127.0.0.1:${serverPort}/ready`).then(
    (response) => response.ok,
    () => false,
  );

process.on('SIGINT', () => stopAll(0));
process.on('SIGTERM', () => stopAll(0));

console.log('Starting the server. Its first build takes several minutes.');
startProcess('cargo', ['run', '--locked', '--package', 'crayonberry-dev-server'], {
  cwd: 'server',
  stdio: ['ignore', 'inherit', 'inherit'],
});
while (!(await isServerReady())) await sleep(500);

spawnSync('setup-skia-web', ['dev/public']);
// Expo keeps the terminal's input, which its QR code and key commands need.
startProcess('expo', ['start', 'dev', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_SERVER_PORT: serverPort },
});
