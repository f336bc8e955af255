const WHITE = "#ffffff";
const BRAND_BLUE = "#0071ce";
const LEVEL_DARK_TEXT = "#1f1300";
const POINTS_TEXT = "#1f2937";

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { badge: 6, control: 8, card: 12, sheet: 20, round: 999 };
export const ICON_SIZES = { sm: 16, md: 20, lg: 24 };
// Sides of badges, icon circles and the app mark.
export const SYMBOL_SIZES = { sm: 28, md: 40, lg: 80 };
export const TOUCH_TARGET_SIZE = 48;
// A touch target inside a 1-point border.
export const CONTROL_HEIGHT = TOUCH_TARGET_SIZE + 2;
export const PRESSED_OPACITY = 0.6;
export const CARD_SHADOW = "0 1px 2px rgba(15, 22, 32, 0.1)";

export const LAYOUT = {
  // Sizes in points at the default text size; see useLayout.
  textOnlyMaxWidth: 220,
  narrowMaxWidth: 340,
  wideMinWidth: 680,
  splitMinWidth: 640,
  splitMinHeight: 480,
  railMinWidth: 600,
  railWidth: 88,
  listPaneWidth: 380,
  dialogMaxWidth: 440,
  columnMaxWidth: 640,
  contentMaxWidth: 1080,
};

export const CENTERED_COLUMN = {
  width: "100%",
  maxWidth: LAYOUT.columnMaxWidth,
  alignSelf: "center",
};

export const FONTS = {
  regular: "IBMPlexSansArabic_400Regular",
  bold: "IBMPlexSansArabic_600SemiBold",
};

// Arabic glyphs of this font clip below a line height of 1.5 em.
export const TEXT_SIZES = {
  caption: { fontSize: 12, lineHeight: 18 },
  small: { fontSize: 14, lineHeight: 21 },
  body: { fontSize: 16, lineHeight: 24 },
  title: { fontSize: 18, lineHeight: 27 },
  heading: { fontSize: 20, lineHeight: 30 },
  display: { fontSize: 28, lineHeight: 42 },
  figure: { fontSize: 40, lineHeight: 60 },
  level: { fontSize: 64, lineHeight: 96 },
};

// Upper bound of the system text scale for single-line text in headers, tab bars and buttons.
export const SINGLE_LINE_MAX_FONT_SCALE = 1.4;

// A tone is a { fill, text } pair.
export const LEVEL_TONES = {
  1: { fill: "#c62828", text: WHITE },
  2: { fill: "#f57c00", text: LEVEL_DARK_TEXT },
  3: { fill: "#fbc02d", text: LEVEL_DARK_TEXT },
  4: { fill: "#2e7d32", text: WHITE },
  5: { fill: "#3949ab", text: WHITE },
};

const POINT_TONES = {
  1: { fill: "#fff1a8", text: POINTS_TEXT },
  2: { fill: "#ffcc8f", text: POINTS_TEXT },
  3: { fill: "#f6a39a", text: POINTS_TEXT },
};

const LIGHT_PALETTE = {
  colors: {
    background: "#f5f7fa",
    surface: WHITE,
    text: "#1f2937",
    secondaryText: "#566273",
    divider: "#e3e8ef",
    outline: "#7d8896",
    primary: BRAND_BLUE,
    onPrimary: WHITE,
    header: BRAND_BLUE,
    onHeader: WHITE,
    error: "#9b1c1c",
    pressedOverlay: "rgba(0, 0, 0, 0.24)",
    backdrop: "rgba(15, 22, 32, 0.55)",
  },
  tones: {
    neutral: { fill: "#e9edf2", text: "#566273" },
    info: { fill: "#e3f2fd", text: "#005ba6" },
    danger: { fill: "#fdecea", text: "#9b1c1c" },
    warning: { fill: "#fff3e0", text: "#7a4a00" },
    confirmed: { fill: "#e8f5e9", text: "#1b5e20" },
    overridden: { fill: "#f1eafe", text: "#5b21b6" },
    destructive: LEVEL_TONES[1],
    inverse: { fill: "#1f2937", text: WHITE },
  },
  acuityColors: { same: "#2e7d32", higher: "#7c3aed", lower: "#d96b00" },
};

const DARK_PALETTE = {
  colors: {
    background: "#0f1620",
    surface: "#1a2432",
    text: "#e8edf4",
    secondaryText: "#a3b0c2",
    divider: "#2b3849",
    outline: "#74839a",
    primary: "#6cb6ff",
    onPrimary: "#04213d",
    header: "#12314f",
    onHeader: WHITE,
    error: "#ffb4ab",
    pressedOverlay: "rgba(0, 0, 0, 0.16)",
    backdrop: "rgba(0, 0, 0, 0.65)",
  },
  tones: {
    neutral: { fill: "#334155", text: "#c3cddb" },
    info: { fill: "#16324f", text: "#a8d3ff" },
    danger: { fill: "#401a1a", text: "#ffb4ab" },
    warning: { fill: "#3a2a10", text: "#ffd08a" },
    confirmed: { fill: "#15301b", text: "#9be0a5" },
    overridden: { fill: "#2c2148", text: "#d0bcff" },
    destructive: LEVEL_TONES[1],
    inverse: { fill: "#e8edf4", text: "#0f1620" },
  },
  acuityColors: { same: "#6fcf7c", higher: "#b79cff", lower: "#ffa94d" },
};

export function createTheme({ isDark, isRightToLeft }) {
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const pointTones = { 0: palette.tones.neutral, ...POINT_TONES };
  return { ...palette, pointTones, isDark, isRightToLeft };
}
