const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20 } };
const TABLET_INSETS = { top: 24, bottom: 20 };

export const DEVICES = {
  phone: PHONE,
  "phone-dark": { ...PHONE, colorScheme: "dark" },
  "phone-small": SMALL_PHONE,
  "phone-large-text": { ...SMALL_PHONE, fontScale: 2 },
  "phone-landscape": {
    viewport: { width: 844, height: 390 },
    insets: { left: 47, right: 47, bottom: 21 },
  },
  "tablet-portrait": {
    viewport: { width: 820, height: 1180 },
    insets: TABLET_INSETS,
    colorScheme: "dark",
  },
  "tablet-landscape": { viewport: { width: 1180, height: 820 }, insets: TABLET_INSETS },
};
