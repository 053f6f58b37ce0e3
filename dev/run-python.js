// Runs the Python of the server's virtual environment in server/, with this script's arguments.
const { spawn } = require('node:child_process');
const { existsSync } = require('node:fs');
const path = require('node:path');

const serverDirectory = path.join(__dirname, '..', 'server');
const pythonPath = path.join(serverDirectory, '.venv', 'bin', 'python');

if (!existsSync(pythonPath)) {
  console.error(
    'server/.venv is missing. Run: python3 -m venv server/.venv && ' +
      'server/.venv/bin/pip install -r server/requirements-dev.txt -e server',
  );
  process.exit(1);
}

const child = spawn(pythonPath, process.argv.slice(2), { cwd: serverDirectory, stdio: 'inherit' });
child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => child.kill(signal));
}
