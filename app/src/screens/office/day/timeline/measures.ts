export const HOUR_WIDTH = 64;
export const LABEL_WIDTH = 200;
export const BLOCK_HEIGHT = 60;

const TRACK_GAP = 6;
const LANE_PADDING = 14;

export const xOf = (minute: number): number => (minute / 60) * HOUR_WIDTH;

export const topOf = (track: number): number => LANE_PADDING + track * (BLOCK_HEIGHT + TRACK_GAP);

export const laneHeight = (tracks: number): number => topOf(tracks) - TRACK_GAP + LANE_PADDING;
