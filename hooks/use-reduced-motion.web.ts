const reducedMotionQuery = window.matchMedia('(prefers-reduced-motion: reduce)');

export function isMotionReduced(): boolean {
  return reducedMotionQuery.matches;
}

export function useReducedMotion(): boolean {
  return isMotionReduced();
}
