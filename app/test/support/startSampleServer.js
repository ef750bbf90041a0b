const { fork } = require('node:child_process');
const path = require('node:path');

module.exports = async function startSampleServer() {
  const child = fork(path.join(__dirname, '../../../dev/testing/sampleServer.ts'), { execArgv: ['--import', 'tsx'] });
  globalThis.sampleServerProcess = child;
  const message = await new Promise((resolve, reject) => {
    child
      .once('message', resolve)
      .once('exit', (exitCode) => reject(new Error(`The sample server exited with code ${exitCode}`)));
  });
  process.env.SAMPLE_SERVER = JSON.stringify(message);
};
