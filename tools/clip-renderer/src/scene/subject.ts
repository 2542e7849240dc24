import { Mesh, type Object3D, Vector3 } from 'three';
import type { Clip } from '../clips/types.ts';
import type { Figure } from '../figure/figure.ts';
import type { RenderRequest } from '../page-api.ts';
import { applyPose } from '../pose/apply-pose.ts';

/** A limb that misses its target by more than this, in metres, visibly slides. */
const MAX_REACH_ERROR = 0.01;
const FRAMING_POSE_COUNT = 8;
const FRAMING_VERTICES_PER_MESH = 500;

/** Poses `figure`, and returns the models of `clip.props`. */
export function poseSubject(figure: Figure, clip: Clip, progress: number): Object3D[] {
  const reachError = applyPose(figure.skeleton, clip.getPose(progress));
  if (reachError > MAX_REACH_ERROR) {
    throw new Error(`A limb misses its target by ${reachError} m at progress ${progress}`);
  }
  figure.updateMeshes();
  return (clip.props ?? []).map((prop) => prop(figure.skeleton, progress));
}

function sampleVertices(model: Object3D): Vector3[] {
  const points: Vector3[] = [];
  model.traverse((mesh) => {
    if (!(mesh instanceof Mesh)) return;
    const vertexCount = mesh.geometry.getAttribute('position').count;
    const stride = Math.ceil(vertexCount / FRAMING_VERTICES_PER_MESH);
    for (let index = 0; index < vertexCount; index += stride) {
      points.push(mesh.localToWorld(mesh.getVertexPosition(index, new Vector3())));
    }
  });
  return points;
}

/** Returns points on the surfaces that must stay in frame throughout `request`. */
export function sampleSubject(figure: Figure, clip: Clip, request: RenderRequest): Vector3[] {
  const { progressValues, format } = request;
  const stride = Math.ceil(progressValues.length / FRAMING_POSE_COUNT);
  return progressValues
    .filter((_, index) => index % stride === 0 || index === progressValues.length - 1)
    .flatMap((progress) => {
      const props = poseSubject(figure, clip, progress);
      return [figure.model, ...(format.arePropsFramed ? props : [])].flatMap(sampleVertices);
    });
}
