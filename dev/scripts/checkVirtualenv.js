const { existsSync } = require('node:fs');

if (!existsSync('server/.venv/bin/uvicorn')) {
  console.error(
    "The server's packages are missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt"
  );
  process.exit(1);
}
