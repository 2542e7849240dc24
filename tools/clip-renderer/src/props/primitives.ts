// Props are rebuilt for every frame. Scaling shared geometries allocates no GPU resources.
import {
  BoxGeometry,
  type BufferGeometry,
  CylinderGeometry,
  Group,
  type Material,
  Mesh,
  type Object3D,
  SphereGeometry,
  Vector3,
  type Vector3Tuple,
} from 'three';
import { createRotation, getCentroid, getDirection, X_AXIS, Y_AXIS } from '../math.ts';

const UNIT_BOX = new BoxGeometry();
const UNIT_CYLINDER = new CylinderGeometry();
const UNIT_SPHERE = new SphereGeometry(1, 20, 12);

export function createGroup(...children: Object3D[]): Group {
  return new Group().add(...children);
}

/** Combines `leftParts` with their mirror image on the right. */
export function createMirroredPair(...leftParts: Object3D[]): Group {
  const left = createGroup(...leftParts);
  const right = left.clone();
  right.scale.x = -1;
  return createGroup(left, right);
}

/** Moves the origin of `parts` to `origin`, and tips them forward by `pitch` degrees. */
export function createPitchedGroup(
  origin: Vector3Tuple,
  pitch: number,
  ...parts: Object3D[]
): Group {
  const group = createGroup(...parts);
  group.position.set(...origin);
  group.quaternion.copy(createRotation(X_AXIS, pitch));
  return group;
}

export function createMesh(
  geometry: BufferGeometry,
  material: Material,
  center: Vector3Tuple,
): Mesh {
  const mesh = new Mesh(geometry, material);
  mesh.position.set(...center);
  mesh.castShadow = true;
  mesh.receiveShadow = true;
  return mesh;
}

export function createBox(material: Material, size: Vector3Tuple, center: Vector3Tuple): Mesh {
  const box = createMesh(UNIT_BOX, material, center);
  box.scale.set(...size);
  return box;
}

export function createSphere(material: Material, radius: number, center: Vector3Tuple): Mesh {
  const sphere = createMesh(UNIT_SPHERE, material, center);
  sphere.scale.setScalar(radius);
  return sphere;
}

export function createCylinder(
  material: Material,
  radius: number,
  from: Vector3Tuple,
  to: Vector3Tuple,
): Mesh {
  const start = new Vector3(...from);
  const end = new Vector3(...to);
  const cylinder = createMesh(UNIT_CYLINDER, material, getCentroid([start, end]).toArray());
  cylinder.scale.set(radius, start.distanceTo(end), radius);
  cylinder.quaternion.setFromUnitVectors(Y_AXIS, getDirection(start, end));
  return cylinder;
}

/** Creates straight segments through `points`, with rounded joints and ends. */
export function createTube(material: Material, radius: number, points: Vector3Tuple[]): Group {
  const joints = points.map((point) => createSphere(material, radius, point));
  const segments = points
    .slice(1)
    .map((point, index) => createCylinder(material, radius, points[index], point));
  return createGroup(...joints, ...segments);
}

/** Creates a cylinder that is parallel to the X axis. */
export function createBar(
  material: Material,
  { radius, length }: { radius: number; length: number },
  [x, y, z]: Vector3Tuple = [0, 0, 0],
): Mesh {
  return createCylinder(material, radius, [x - length / 2, y, z], [x + length / 2, y, z]);
}
