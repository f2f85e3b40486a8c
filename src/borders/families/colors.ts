export const RED = '#ff453a';
export const ORANGE = '#ff8a2b';
export const AMBER = '#ffb04d';
export const YELLOW = '#ffe14d';
export const LIME = '#b6f24a';
export const GREEN = '#3ddc97';
export const TEAL = '#2ee6d6';
export const SKY = '#4cc9ff';
export const BLUE = '#4d7cff';
export const VIOLET = '#a970ff';
export const MAGENTA = '#f556e0';
export const PINK = '#ff4d88';
export const ICE = '#dff4ff';
export const WHITE = '#ffffff';

export const SPECTRUM = [PINK, ORANGE, YELLOW, GREEN, SKY, BLUE, VIOLET];
export const GOLD = ['#b9822b', '#ffe9a8', '#d9a441'];
