export const colours = {
  background: "#0f0f1a",
  surface: "#1e1e2e",
  inset: "#0f172a",
  raised: ["#252536", "#2c2c40", "#333344", "#3a3a4a"],
  /** A ground for white text. As text it has too little contrast: use `accent`. */
  primary: "#7c3aed",
  onPrimary: "#ffffff",
  primaryWash: "#7c3aed33",
  accent: "#a78bfa",
  text: "#e2e8f0",
  quiet: "#94a3b8",
  /** For marks only: it has too little contrast for text. */
  faint: "#64748b",
  outline: "#334155",
  danger: "#f24664",
  success: "#22c55e",
  caution: "#eab308",
  video: "#fb923c",
  photo: "#facc15",
  label: "#f472b6",
  black: "#000000",
  scrim: "#00000066",
  /** Behind small text that lies on a picture. */
  shade: "#000000b3",
} as const;
