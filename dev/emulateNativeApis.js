import {
  AccessibilityInfo,
  Dimensions,
  I18nManager,
  StyleSheet,
  Text,
  TextInput,
} from "react-native";

// react-native-web neither scales text nor swaps `textAlign: "left"` in a right-to-left layout.
function emulateTextLayout(Component, { isRightToLeft, fontScale }) {
  const render = Component.render;
  Component.render = (props, ref) => {
    const { fontSize, lineHeight, textAlign } = StyleSheet.flatten(props.style) ?? {};
    const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    const scale = Math.min(fontScale, maxScale ?? Infinity);
    const style = [
      props.style,
      scale !== 1 && fontSize && { fontSize: fontSize * scale },
      scale !== 1 && lineHeight && { lineHeight: lineHeight * scale },
      isRightToLeft && Component === Text && textAlign === "left" && { textAlign: "right" },
    ];
    return render({ ...props, style }, ref);
  };
}

function emulateFontScale(fontScale) {
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  Dimensions.addEventListener("change", ({ window }) => Object.assign(window, { fontScale }));
}

/** Adds the native behaviour that the app relies on and react-native-web lacks. */
export function emulateNativeApis({ isRightToLeft, fontScale }) {
  document.documentElement.dir = isRightToLeft ? "rtl" : "ltr";
  document.documentElement.lang = isRightToLeft ? "ar" : "en";
  I18nManager.isRTL = isRightToLeft;
  I18nManager.getConstants = () => ({ isRTL: isRightToLeft });
  TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
  AccessibilityInfo.announceForAccessibilityWithOptions = () => {};
  AccessibilityInfo.sendAccessibilityEvent = () => {};

  if (isRightToLeft || fontScale !== 1) {
    emulateTextLayout(Text, { isRightToLeft, fontScale });
    emulateTextLayout(TextInput, { isRightToLeft, fontScale });
    emulateFontScale(fontScale);
  }
}
