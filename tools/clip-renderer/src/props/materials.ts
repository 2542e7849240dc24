import { MeshPhongMaterial } from 'three';
import { MATTE, POLISHED } from '../material-presets.ts';

export const STEEL = new MeshPhongMaterial({ ...POLISHED, color: 0xb4b4bc });
export const IRON = new MeshPhongMaterial({ ...MATTE, color: 0x7c7c84 });
export const FRAME = new MeshPhongMaterial({ ...MATTE, color: 0x8a8a93 });
export const PAD = new MeshPhongMaterial({ ...MATTE, color: 0x5c5c62 });
export const PLASTER = new MeshPhongMaterial({ ...MATTE, color: 0x4a4a4c, emissive: 0x2b2b2e });
export const RUBBER = new MeshPhongMaterial({ ...MATTE, color: 0x2dd4bf });
export const TAPE = new MeshPhongMaterial({ ...MATTE, color: 0xfafafa });
