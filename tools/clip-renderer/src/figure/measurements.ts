// Distances between the joints of the figure, in metres. They depend on its morph weights.

/** Floor to ankle, including the shoe. */
export const ANKLE_HEIGHT = 0.088;
export const SOLE_THICKNESS = 0.018;
export const SHIN_LENGTH = 0.4275;
export const THIGH_LENGTH = 0.3995;
/** Hip to ankle, with the knee straight but not locked. */
export const LEG_LENGTH = 0.826;
export const HIP_HALF_WIDTH = 0.095;
export const STANDING_HIP_HEIGHT = ANKLE_HEIGHT + LEG_LENGTH;
/** Hip to shoulder. */
export const TORSO_LENGTH = 0.454;
export const SHOULDER_HALF_WIDTH = 0.163;
export const UPPER_ARM_LENGTH = 0.252;
export const FOREARM_LENGTH = 0.228;
/** From the wrist to the center of a gripped handle, along the hand and out from the palm. */
export const HANDLE_OFFSET = { knuckles: 0.088, palm: 0.028 };
