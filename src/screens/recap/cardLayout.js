export const IMAGE_SIZE = { width: 1080, height: 1920 };

/**
 * Every card is laid out at this size in points and scaled down for display. Android captures a view
 * at its layout size, so at 2 px per point or more the bitmap is never enlarged to IMAGE_SIZE.
 */
export const CARD_SIZE = { width: 540, height: 960 };

export const CARD_MARGIN = 42;
export const CONTENT_WIDTH = CARD_SIZE.width - 2 * CARD_MARGIN;

// Panels darken the gradient: a light one would take white text below a contrast of 4.5:1.
export const PANEL_STYLE = { backgroundColor: '#00000033', borderRadius: 32 };
