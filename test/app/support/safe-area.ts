export const SAFE_AREA_INSETS = { top: 59, right: 0, bottom: 34, left: 0 };
