import { Box2, Box3, MathUtils, PerspectiveCamera, Vector2, Vector3 } from 'three';
import type { CameraView } from '../clips/types.ts';
import type { FrameFormat } from '../page-api.ts';

// A narrow field of view limits the perspective distortion of joint angles.
const LENS = { fieldOfView: 24, near: 0.5, far: 20 };
const DEFAULT_ELEVATION = 8;
const INITIAL_DISTANCE = 6;
const FIT_ITERATION_COUNT = 6;

interface Framing {
  target: Vector3;
  distance: number;
  aspectRatio: number;
}

export function createCamera(
  view: CameraView,
  framing: Framing,
  progress: number,
): PerspectiveCamera {
  const camera = new PerspectiveCamera(LENS.fieldOfView, framing.aspectRatio, LENS.near, LENS.far);
  const polarAngle = MathUtils.degToRad(90 - (view.elevation ?? DEFAULT_ELEVATION));
  const azimuth = MathUtils.degToRad(view.azimuth + (view.orbit ?? 0) * progress);
  camera.position.setFromSphericalCoords(framing.distance, polarAngle, azimuth).add(framing.target);
  camera.lookAt(framing.target);
  camera.updateMatrixWorld();
  return camera;
}

/** Returns the bounds of `points` in normalized device coordinates, over all of `cameras`. */
function getProjectedBounds(points: Vector3[], cameras: PerspectiveCamera[]): Box2 {
  const bounds = new Box2();
  for (const camera of cameras) {
    for (const point of points) {
      const { x, y } = point.clone().project(camera);
      bounds.expandByPoint(new Vector2(x, y));
    }
  }
  return bounds;
}

/** Returns the framing that centers `subjectPoints` and scales them to `format.fill`. */
export function fitFraming(
  view: CameraView,
  subjectPoints: Vector3[],
  format: FrameFormat,
): Framing {
  const points = subjectPoints.filter((point) => point.y >= (view.cropHeight ?? 0));
  const framing = {
    target: new Box3().setFromPoints(points).getCenter(new Vector3()),
    distance: INITIAL_DISTANCE,
    aspectRatio: format.width / format.height,
  };
  // Perspective makes the projected bounds nonlinear in the distance, so the fit is iterative.
  for (let iteration = 0; iteration < FIT_ITERATION_COUNT; iteration++) {
    const cameras = [0, 1].map((progress) => createCamera(view, framing, progress));
    const bounds = getProjectedBounds(points, cameras);
    const viewSize = cameras[0].getViewSize(framing.distance, new Vector2());
    const offset = bounds.getCenter(new Vector2()).multiply(viewSize).divideScalar(2);
    const size = bounds.getSize(new Vector2()).divideScalar(2);
    framing.target.add(new Vector3(offset.x, offset.y, 0).applyQuaternion(cameras[0].quaternion));
    framing.distance *= Math.max(size.x, size.y) / format.fill;
  }
  return framing;
}
