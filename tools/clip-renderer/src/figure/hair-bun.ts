// Coils the ponytail on the crown, so that the back of the head can rest on a surface.
import { MathUtils, Vector3 } from 'three';
import { createRotation, getOffset, X_AXIS, Y_AXIS } from '../math.ts';
import type { MeshFile } from './makehuman.ts';
import type { PartOptions } from './skinned-part.ts';

/** In the proxy `ponytail01`, the vertices of the tail precede those of the scalp. */
const TAIL_VERTEX_COUNT = 2663;

// Positions are relative to the head bone.
const TAIL = { rootY: 0.093, tipY: -0.224, axisZ: -0.125 };
const SKULL_BACK_Z = -0.088;
const BUN = {
  center: new Vector3(0, 0.146, -0.026),
  pitch: -18,
  rootRadius: 0.03,
  tipRadius: 0.006,
  rise: 0.03,
  coilDegrees: 620,
  strandScale: 0.62,
};

function coilTailVertex({ x, y, z }: Vector3): Vector3 {
  const fraction = MathUtils.inverseLerp(TAIL.rootY, TAIL.tipY, y);
  const radius = MathUtils.lerp(BUN.rootRadius, BUN.tipRadius, fraction);
  return new Vector3(0, x, z - TAIL.axisZ)
    .multiplyScalar(BUN.strandScale)
    .add(new Vector3(0, BUN.rise * fraction, -radius))
    .applyQuaternion(createRotation(Y_AXIS, BUN.coilDegrees * fraction))
    .applyQuaternion(createRotation(X_AXIS, BUN.pitch))
    .add(BUN.center);
}

/** Gives the whole tail the skinning of `sourceIndex`. Its tip otherwise follows the spine. */
function copyInfluencesToTail(file: MeshFile, sourceIndex: number): MeshFile {
  const count = file.influencesPerVertex;
  function copyValues(values: number[]): number[] {
    return values.map((value, index) =>
      index < TAIL_VERTEX_COUNT * count ? values[sourceIndex * count + (index % count)] : value,
    );
  }
  return {
    ...file,
    skinIndices: copyValues(file.skinIndices),
    skinWeights: copyValues(file.skinWeights),
  };
}

export function coilPonytail(ponytail: PartOptions, head: Vector3): PartOptions {
  const { file, restVertices } = ponytail;
  const heights = restVertices.map((vertex) => vertex.y);
  const crownIndex = heights.indexOf(Math.max(...heights));
  return {
    ...ponytail,
    file: copyInfluencesToTail(file, crownIndex),
    restVertices: restVertices.map((vertex, index) => {
      const offset = getOffset(head, vertex);
      if (index < TAIL_VERTEX_COUNT) return coilTailVertex(offset).add(head);
      return offset.setZ(Math.max(offset.z, SKULL_BACK_Z)).add(head);
    }),
  };
}
