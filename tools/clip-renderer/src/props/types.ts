import type { Object3D } from 'three';
import type { Skeleton } from '../figure/skeleton.ts';

/** Builds the model of one frame. `skeleton` is already posed. */
export type Prop = (skeleton: Skeleton, progress: number) => Object3D;
