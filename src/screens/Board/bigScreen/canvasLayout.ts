import type {Board} from '../../../api/boardStream';

/** The big screen is laid out in these design pixels, and then scaled uniformly. */
export const canvasLayout = {
  width: 1920,
  height: 1080,
  margin: 64,
  gap: 24,
  radius: 36,
  bandHeight: 48,
  headerHeight: 108,
  qrPanelWidth: 472,
  leaderboardWidth: 544,
  wideLeaderboardWidth: 652,
  accountHeight: 180,
  fundLegendHeight: 100,
} as const;

export interface Frame {
  position: 'absolute';
  left: number;
  top: number;
  width: number;
  height: number;
}

function createFrame(left: number, top: number, right: number, bottom: number): Frame {
  return {position: 'absolute', left, top, width: right - left, height: bottom - top};
}

export function hasFundLegend(fund: Board['fund']): boolean {
  return fund?.receivedKobo !== undefined;
}

/** Places the panels. Each grows into the space of those that `board` lacks. */
export function computeFrames({round, fund, leaderboard, settings}: Board) {
  const {margin, gap} = canvasLayout;
  const top = canvasLayout.bandHeight + canvasLayout.headerHeight;
  const right = canvasLayout.width - margin;
  const bottom = canvasLayout.height - margin;
  const middleLeft = margin + canvasLayout.qrPanelWidth + gap;
  const hasOnlyFund = fund && !round && !settings.transferAccount;
  const sideLeft =
    right - (hasOnlyFund ? canvasLayout.wideLeaderboardWidth : canvasLayout.leaderboardWidth);
  const middleRight = leaderboard ? sideLeft - gap : right;
  const legendHeight = hasFundLegend(fund) ? canvasLayout.fundLegendHeight : 0;
  const summaryBottom = top + (round || fund ? 256 : 196) + legendHeight;
  const accountTop = bottom - canvasLayout.accountHeight;
  const cardBottom = settings.transferAccount ? accountTop - gap : bottom;

  return {
    qrPanel: createFrame(margin, top, middleLeft - gap, cardBottom),
    summary: createFrame(middleLeft, top, fund ? sideLeft - gap : middleRight, summaryBottom),
    fund: createFrame(round ? sideLeft : middleLeft, top, right, summaryBottom),
    gifts: createFrame(middleLeft, summaryBottom + gap, middleRight, cardBottom),
    account: createFrame(margin, accountTop, middleRight, bottom),
    leaderboard: createFrame(sideLeft, fund ? summaryBottom + gap : top, right, bottom),
    // Beside the QR code and above the account, so that a note covers neither.
    notes: createFrame(
      middleLeft,
      0,
      canvasLayout.width,
      settings.transferAccount ? cardBottom : canvasLayout.height,
    ),
  };
}
