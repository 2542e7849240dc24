import type { ImageSize } from '@fettle/domain/pose';
import * as tf from '@tensorflow/tfjs-core';

export function resizeImage(image: tf.Tensor3D, { width, height }: ImageSize): tf.Tensor3D {
  const alignCorners = false;
  const halfPixelCenters = true;
  return tf.image.resizeBilinear(image, [height, width], alignCorners, halfPixelCenters);
}

/** Passes `tensor` to `readTensor`, then disposes it. `tidy` cannot wrap asynchronous work. */
export async function consumeTensor<Input extends tf.Tensor, Result>(
  tensor: Input,
  readTensor: (tensor: Input) => Promise<Result>,
): Promise<Result> {
  try {
    return await readTensor(tensor);
  } finally {
    tensor.dispose();
  }
}
