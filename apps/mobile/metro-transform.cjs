/** Evaluates a module at its first use, so that a launch loads only what the first screen needs. */
exports.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
