import { getDefaultNormalizer, screen } from "@testing-library/react-native";
import { I18nManager } from "react-native";

import { TAB_ROLE } from "../../src/constants/accessibility";
import { i18n } from "../../src/i18n/i18n";

// The marks and isolates that the app adds at render.
const BIDI_CONTROL = "[\u200f\u2066-\u2069]";
const normalizeWhitespace = getDefaultNormalizer();

export function normalizeText(text) {
  return normalizeWhitespace(text.replace(new RegExp(BIDI_CONTROL, "g"), ""));
}

/** Translates `key` into the app's current language. */
export function translate(key, values) {
  return i18n.t(key, values);
}

// Role queries accept no normalizer, so a right-to-left `name` becomes a pattern.
function createNameMatcher(name) {
  if (typeof name !== "string" || !I18nManager.isRTL) {
    return name;
  }
  const characters = [...name].map((character) => character.replace(/[$()*+.?[\\\]^{|}]/, "\\$&"));
  return new RegExp(["^", ...characters, "$"].join(`${BIDI_CONTROL}*`));
}

export function getByRole(role, name, container = screen) {
  return container.getByRole(role, { name: createNameMatcher(name) });
}

export function queryByRole(role, name, container = screen) {
  return container.queryByRole(role, { name: createNameMatcher(name) });
}

export function getButton(name) {
  return getByRole("button", name);
}

export function getTab(name) {
  return getByRole(TAB_ROLE, name);
}

export function queryTab(name) {
  return queryByRole(TAB_ROLE, name);
}

export function getField(label) {
  return screen.getByLabelText(label);
}

export function getText(text) {
  return screen.getByText(text, { normalizer: normalizeText });
}

export function queryText(text) {
  return screen.queryByText(text, { normalizer: normalizeText });
}

/** Returns the accessible texts of `container` that match `pattern`, in layout order. */
export function listTexts(pattern = /./, container = screen) {
  return container
    .queryAllByText(pattern, { normalizer: normalizeText })
    .map((element) => normalizeText([element.props.children].flat().join("")));
}

/** Returns the accessibility labels of the elements with `role` and `name`, in layout order. */
export function listLabels(role, name, container = screen) {
  return container
    .queryAllByRole(role, { name })
    .map(({ props }) => props["aria-label"] ?? props.accessibilityLabel);
}

/** Returns the first heading, which is the title of the focused screen. */
export function getScreenTitle() {
  const [heading] = screen.getAllByRole("heading");
  return normalizeText(heading.props.children);
}

export function queryCaseRows() {
  return screen.queryAllByTestId("case-row");
}

/** Returns the accessibility label of each rendered case row. */
export function listCaseRows() {
  return queryCaseRows().map((row) => row.props.accessibilityLabel);
}

/** Returns the case label of each rendered case row. Labels must contain no comma. */
export function listCaseLabels() {
  return listCaseRows().map((rowLabel) => rowLabel.split(translate("common.listSeparator"))[0]);
}
