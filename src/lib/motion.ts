/** Reanimated skips a spring by itself when the system's reduced motion setting is on. */
export const SPRING_CONFIG = { damping: 20, stiffness: 200, mass: 1 }
