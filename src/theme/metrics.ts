export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { control: 12, primary: 16, card: 20, sheet: 28, round: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MIN_ROW_HEIGHT = 52;
