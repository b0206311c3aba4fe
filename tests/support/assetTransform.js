// An imported picture or font is its file's path, so that Skia can load the real thing.
exports.process = (_source, file) => ({ code: `module.exports = ${JSON.stringify(file)};` });
