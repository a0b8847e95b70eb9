/** The big screen is laid out in these design pixels, and then scaled uniformly. */
export const canvasLayout = {
  width: 1920,
  height: 1080,
  margin: 64,
  gap: 40,
  radius: 40,
  bandHeight: 48,
  qrPanelWidth: 492,
  leaderboardWidth: 570,
} as const;
