import { useState } from "react";
import { TextInput } from "react-native";

/** The baseline of the keystroke benchmark. */
export function BareInput() {
  const [text, setText] = useState("");
  return <TextInput aria-label="Bare input" value={text} onChangeText={setText} />;
}
