export const DURATION_MS = {
  fade: 150,
  checkbox: 180,
  rowCollapse: 250,
  pageTurn: 300,
  doubleTap: 300,
  toast: 5000,
} as const;
