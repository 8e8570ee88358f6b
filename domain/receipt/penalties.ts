/** Penalties multiply the confidence. A major one takes it below the pre-selection threshold. */
export const MAJOR_PENALTY = 0.55;
export const MODERATE_PENALTY = 0.72;
export const MINOR_PENALTY = 0.88;
export const MINIMAL_PENALTY = 0.97;
