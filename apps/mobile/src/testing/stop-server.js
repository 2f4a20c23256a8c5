const { once } = require('node:events');
const { rmSync } = require('node:fs');

module.exports = async () => {
  const { server, DATA_DIR } = globalThis.running;
  if (server.kill()) await once(server, 'exit');
  rmSync(DATA_DIR, { recursive: true });
};
