import { useMemo, useRef } from "react";
import { Keyboard } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { CHOICE_FIELDS } from "../engine/caseFields";

// Keeps the label or card title above the field visible.
const SCROLL_MARGIN = 64;

/** Moves to a field by name: focuses a text input, or scrolls a choice into view. */
export function useFieldFocus() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const elementsRef = useRef({});
  const isMotionReduced = useReducedMotion();

  const fieldFocus = useMemo(
    () => ({
      registerElement(fieldName, element) {
        elementsRef.current[fieldName] = element;
      },
      focusField(fieldName) {
        const element = elementsRef.current[fieldName];
        if (!(fieldName in CHOICE_FIELDS)) {
          element.focus();
          return;
        }
        Keyboard.dismiss();
        element.measureLayout(contentRef.current, (x, y) =>
          scrollRef.current.scrollTo({ y: y - SCROLL_MARGIN, animated: !isMotionReduced }),
        );
      },
    }),
    [isMotionReduced],
  );

  return { scrollRef, contentRef, fieldFocus };
}
