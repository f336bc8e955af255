import { getEsiDifference } from "../../src/engine/practice/feedback";
import { getRoundRuleIds } from "../../src/engine/practice/roundCode";
import { getDecidingStep } from "../../src/engine/rulePath";
import { pressLevel } from "../support/flows";
import { pressBack, pressButton } from "../support/interactions";
import {
  answerRound,
  createRound,
  findRoundCode,
  renderPracticeStart,
  renderRound,
} from "../support/practiceFlows";
import {
  getButton,
  getByRole,
  getScreenTitle,
  getText,
  listLabels,
  listTexts,
  queryText,
  translate,
} from "../support/queries";

const ROUND_CODE = "4821";
const ROUND = createRound(ROUND_CODE);
const RULE_LEVELS = ROUND.map(({ evaluation }) => evaluation.suggestedLevel);
const LEVEL_3_CODE = findRoundCode(
  ({ evaluation }) => evaluation.suggestedLevel === 3 && getEsiDifference(evaluation) === null,
);

describe("starting", () => {
  it("shows the first of 10 cases and the round code", async () => {
    await renderPracticeStart();

    await pressButton("Start a new round");

    expect(getText("Case 1 of 10")).toBeOnTheScreen();
    expect(getText(/^Round \d{4}$/)).toBeOnTheScreen();
  });

  it("rejects a code of the wrong length", async () => {
    await renderRound("123");

    expect(getText("A code has 4 or 6 digits")).toBeOnTheScreen();
  });

  it.each([
    ["en", ROUND_CODE],
    ["ar", "٤٨٢١"],
  ])("gives the same case in %s for the code %s", async (language, typedCode) => {
    const [{ scenarioId, triageCase }] = ROUND;

    await renderRound(typedCode, { language });

    expect(getText(translate(`scenario.${scenarioId}.story`))).toBeOnTheScreen();
    expect(getByRole("img", translate("field.heartRate.short"))).toHaveTextContent(
      new RegExp(String(triageCase.heartRate)),
    );
  });
});

describe("a question", () => {
  it("hides the rule path and disables Next until it is answered", async () => {
    await renderRound(ROUND_CODE);

    expect(queryText("Why this level")).toBeNull();
    expect(getButton("Next case")).toBeDisabled();
  });

  it.each([
    [2, "More urgent than these rules"],
    [3, "Matched these rules"],
    [4, "Less urgent than these rules"],
  ])("rates the answer %i to a level 3 case", async (level, expectedTitle) => {
    await renderRound(LEVEL_3_CODE);

    await pressLevel(level);

    expect(getText(expectedTitle)).toBeOnTheScreen();
    expect(queryText("How published ESI differs")).toBeNull();
  });

  it("names the value that decided in the feedback", async () => {
    const isDecidedByPain = ({ triageCase, evaluation }) =>
      evaluation.reasons.join() === "severePain" && triageCase.pain === 8;
    await renderRound(findRoundCode(isDecidedByPain));

    await pressLevel(3);

    expect(
      getText(/Pain score is 8, at or above 7\. The ESI path gives level 2\.$/),
    ).toBeOnTheScreen();
  });

  it("keeps the first answer", async () => {
    await renderRound(LEVEL_3_CODE);

    await pressLevel(4);
    await pressLevel(3);

    expect(getByRole("radio", "Level 4, Less urgent")).toBeChecked();
  });

  it("marks the deciding value", async () => {
    await renderRound(findRoundCode(({ evaluation }) => evaluation.reasons.join() === "notAlert"));

    await pressLevel(2);

    expect(listLabels("img", /decided the level/)).toEqual([
      expect.stringMatching(/^Consciousness/),
    ]);
  });

  it.each([
    ["severePain", /ESI v5 asks the nurse to consider it/],
    ["dangerZone", /ESI v5 asks the nurse to reassess/],
    ["news2Floor", /ESI v5 does not use NEWS2/],
  ])("says how published ESI differs when %s decides", async (difference, expectedText) => {
    await renderRound(
      findRoundCode(({ evaluation }) => getEsiDifference(evaluation) === difference),
    );

    await pressLevel(1);

    expect(getText(expectedText)).toBeOnTheScreen();
  });

  it("asks before an unfinished round is left", async () => {
    await renderRound(ROUND_CODE);
    await pressLevel(3);

    await pressBack();

    expect(getText("Leave this round?")).toBeOnTheScreen();
  });
});

describe("a whole round", () => {
  it("ends in Arabic with every answer matched and nothing in History", async () => {
    const app = await renderRound(ROUND_CODE, { language: "ar" });

    await answerRound(RULE_LEVELS);

    expect(getText(translate("practice.summary.allMatchedTitle"))).toBeOnTheScreen();
    expect(await app.readRecords()).toEqual([]);
  });

  describe("with two missed rules", () => {
    async function finishWithMisses() {
      const findIndex = (ruleId) =>
        ROUND.findIndex(({ evaluation }) => getDecidingStep(evaluation).ruleId === ruleId);
      await renderRound(ROUND_CODE);
      await answerRound(
        RULE_LEVELS.with(findIndex("lifesaving"), 2).with(findIndex("dangerZone"), 3),
      );
    }

    it("counts the answers and links each missed rule", async () => {
      await finishWithMisses();
      expect(listTexts(/^(Matched|Less urgent|More urgent|\d+$)/)).toEqual([
        "8",
        ...["Matched these rules", "8"],
        ...["Less urgent than these rules", "2"],
        ...["More urgent than these rules", "0"],
      ]);

      await pressButton("Danger zone");
      expect(getScreenTitle()).toBe("Rule");
    });

    it("offers a round on those rules", async () => {
      await finishWithMisses();

      await pressButton("Practise these rules");

      const roundCode = listTexts(/^Round \d+$/)[0].replace("Round ", "");
      expect(getRoundRuleIds(roundCode)).toEqual(["lifesaving", "dangerZone"]);
      expect(getText("Case 1 of 10")).toBeOnTheScreen();
    });
  });
});
