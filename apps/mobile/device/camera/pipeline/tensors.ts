import type { Tensor } from '@tensorflow/tfjs-core';

/** Passes `tensor` to `readTensor`, then disposes it. `tidy` cannot wrap asynchronous work. */
export async function consumeTensor<Input extends Tensor, Result>(
  tensor: Input,
  readTensor: (tensor: Input) => Promise<Result>,
): Promise<Result> {
  try {
    return await readTensor(tensor);
  } finally {
    tensor.dispose();
  }
}
