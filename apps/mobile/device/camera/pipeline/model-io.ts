import { io } from '@tensorflow/tfjs-core';

/** Creates a handler that loads a model from memory. Without one, a model is downloaded. */
export function createModelHandler(modelJson: object, weightData: ArrayBuffer): io.IOHandler {
  return {
    load: () =>
      io.getModelArtifactsForJSON(modelJson as io.ModelJSON, async (manifest) => [
        io.getWeightSpecs(manifest),
        weightData,
      ]),
  };
}
