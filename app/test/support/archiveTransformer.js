/** An imported archive becomes its file path, which the mocked asset store reads. */
module.exports = { process: (_source, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }) };
