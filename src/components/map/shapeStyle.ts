export const CIRCLE_STROKE_WIDTH = 1.5;
export const LINE_STROKE_WIDTH = 3;
export const LINE_DASH_PATTERN = [2, 7];
