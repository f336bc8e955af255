import scenarios from "../../src/data/practiceScenarios.json";
import { generateRound } from "../../src/engine/practice/generateRound";
import { pressLevel } from "./flows";
import { pressButton, replaceText } from "./interactions";
import { translate } from "./queries";
import { renderApp } from "./renderApp";

export function createRound(roundCode) {
  return generateRound({ scenarios, roundCode });
}

/** Returns the lowest mixed round code whose first entry satisfies `predicate`. */
export function findRoundCode(predicate) {
  const roundCodes = Array.from({ length: 500 }, (_, index) => String(1000 + index));
  return roundCodes.find((roundCode) => predicate(createRound(roundCode)[0]));
}

export async function renderPracticeStart(appOptions) {
  const app = await renderApp(appOptions);
  await pressButton(translate("practice.title"));
  return app;
}

export async function renderRound(roundCode, appOptions) {
  const app = await renderPracticeStart(appOptions);
  await replaceText(translate("practice.join.label"), roundCode);
  await pressButton(translate("practice.join.button"));
  return app;
}

/** Answers a whole round with `levels` and opens its summary. */
export async function answerRound(levels) {
  for (const [index, level] of levels.entries()) {
    await pressLevel(level);
    await pressButton(translate(index < levels.length - 1 ? "practice.next" : "practice.finish"));
  }
}
