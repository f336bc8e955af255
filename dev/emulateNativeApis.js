// Adds the native behaviour that the app relies on and react-native-web lacks. Libraries read the
// direction while they load, so this module must be imported before the app.
import {
  AccessibilityInfo,
  Dimensions,
  I18nManager,
  ScrollView,
  StyleSheet,
  Text,
  TextInput,
  View,
} from "react-native";

import { enableScreens } from "react-native-screens";

import { browserLayoutDirection } from "./browserLayoutDirection";

const DRAG_THRESHOLD = 10;

const isRightToLeft = browserLayoutDirection.isRightToLeft();
const fontScale = Number(new URLSearchParams(location.search).get("fontScale") ?? 1);

function overrideProps(Component, getProps) {
  const render = Component.render;
  Component.render = (props, ref) => render({ ...props, ...getProps(props) }, ref);
}

function overrideStyle(Component, getStyle) {
  overrideProps(Component, (props) => ({
    style: [props.style, getStyle(StyleSheet.flatten(props.style) ?? {}, props)],
  }));
}

// A native drag gesture cancels the press under it, whereas a browser still sends the click.
function cancelClickAfterDrag() {
  let startX = 0;
  addEventListener("pointerdown", (event) => (startX = event.clientX), true);
  addEventListener(
    "click",
    (event) => {
      if (event.detail > 0 && Math.abs(event.clientX - startX) > DRAG_THRESHOLD) {
        event.stopPropagation();
      }
    },
    true,
  );
}

function emulateRightToLeft() {
  document.documentElement.dir = "rtl";
  document.documentElement.lang = "ar";
  I18nManager.isRTL = true;
  I18nManager.getConstants = () => ({ isRTL: true });
  overrideStyle(Text, ({ textAlign }) => textAlign === "left" && { textAlign: "right" });

  // React Native swaps left and right margins, which Paper's buttons rely on.
  const createStyleSheet = StyleSheet.create;
  const swapMargins = ({ marginLeft, marginRight, ...style }) => ({
    marginStart: marginLeft,
    marginEnd: marginRight,
    ...style,
  });
  StyleSheet.create = (styles) =>
    createStyleSheet(
      Object.fromEntries(Object.entries(styles).map(([name, style]) => [name, swapMargins(style)])),
    );
}

function emulateFontScale() {
  const scaleText = ({ fontSize, lineHeight }, { allowFontScaling, maxFontSizeMultiplier }) => {
    const scale =
      allowFontScaling === false ? 1 : Math.min(fontScale, maxFontSizeMultiplier ?? Infinity);
    return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
  };
  overrideStyle(Text, scaleText);
  overrideStyle(TextInput, scaleText);

  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  Dimensions.addEventListener("change", ({ window }) => Object.assign(window, { fontScale }));
}

// On a phone, inactive screens are detached and scroll views take the keyboard focus.
enableScreens();
overrideProps(ScrollView, () => ({ tabIndex: 0 }));
// In CSS, an explicit "auto" would override the "box-only" of an ancestor.
overrideProps(
  View,
  ({ pointerEvents }) => pointerEvents === "auto" && { pointerEvents: undefined },
);
cancelClickAfterDrag();
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
AccessibilityInfo.announceForAccessibilityWithOptions = () => {};
AccessibilityInfo.sendAccessibilityEvent = () => {};

if (isRightToLeft) {
  emulateRightToLeft();
}
if (fontScale !== 1) {
  emulateFontScale();
}
