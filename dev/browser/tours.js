// Each tour starts at the disclaimer and calls visit(name) at every screen and state it reaches.

export const BREATHLESS_ADULT = {
  complaint: "shortnessOfBreath",
  ageYears: "45",
  respRate: "26",
  spo2: "90",
  systolicBp: "88",
  heartRate: "125",
  tempC: "38.5",
  consciousness: "A",
  resources: "1",
};

const SAMPLE_CASE_COUNT = 24;
const ROUND_CODE = "4821";

/** Makes `services[serviceName][methodName]` reject, or never settle if `isPending`. */
function breakService({ page }, serviceName, methodName, { isPending = false } = {}) {
  return page.evaluate(
    (args) => {
      window.farz.services[args.serviceName][args.methodName] = () =>
        args.isPending ? new Promise(() => {}) : Promise.reject(new Error("Injected failure"));
    },
    { serviceName, methodName, isPending },
  );
}

async function tourCaseEntry(driver, visit) {
  await visit("disclaimer");
  await driver.acceptDisclaimer();
  await visit("home");
  await driver.press("common.newCase");
  await visit("entry-blank");
  await driver.press("caseEntry.allComplaints");
  await visit("entry-complaints");
  await driver.fillCase({ ...BREATHLESS_ADULT, pain: "3" });
  await visit("entry-filled");
  await driver.fillCase({ spo2: "130", tempC: "101.3" });
  await visit("entry-errors");
  await driver.press("caseEntry.help.link");
  await visit("entry-help");
  await driver.press("common.close");
  await driver.goBack();
  await visit("entry-discard");
  await driver.press("common.keepEditing");
  await driver.fillCase({ spo2: "86", tempC: "38.5" });
  await breakService(driver, "caseRepository", "saveDraft");
  await driver.press("caseEntry.evaluate");
  await visit("entry-prompt-and-failed-save");
}

async function tourResult(driver, visit) {
  await driver.acceptDisclaimer();
  await driver.press("common.newCase");
  await driver.fillCase({ ...BREATHLESS_ADULT, tempC: "" });
  await driver.evaluate();
  await visit("result-incomplete");
  await driver.goBack();
  await driver.fillCase({
    ageYears: "2",
    systolicBp: "96",
    spo2: "97",
    heartRate: "165",
    tempC: "39.4",
  });
  await driver.evaluate();
  await visit("result-child");
  await driver.press("prompt.reviewAssessment");
  await driver.fillCase({ ...BREATHLESS_ADULT, complaint: undefined, pain: "3" });
  await driver.evaluate();
  await visit("result");
  await driver.press("banner.news2High.title", { highMinTotal: 7 });
  await visit("rule-detail");
  await driver.goBack();
  await driver.press("result.override");
  await visit("override-blank");
  await driver.chooseLevel("level.finalLevel", 4);
  await driver.getByRole("textbox", "override.reason").fill("Looks");
  await driver.press("common.save");
  await visit("override-error");
  const reason = { en: "Readings repeated and were normal.", ar: "أُعيدت القياسات وكانت طبيعية." };
  await driver.getByRole("textbox", "override.reason").fill(reason[driver.language]);
  await driver.press("common.save");
  await driver.getByText("caseDetail.overrideReason").waitFor();
  await visit("detail-overridden");
}

async function tourHistory(driver, visit) {
  const rows = driver.getRows();
  await driver.acceptDisclaimer();
  await driver.selectTab("tab.History");
  await visit("history-empty");
  await driver.insertSampleCases(SAMPLE_CASE_COUNT);
  await visit("history", { isFullHeight: false });
  await driver.dragRow(rows.first());
  await visit("history-swiped", { isFullHeight: false, isMidGesture: true });
  await driver.page.mouse.up();
  await visit("history-delete");
  await driver.press("common.cancel");
  await driver.getByRole("textbox", "history.search").fill("zzz");
  await driver.getByRole("heading", "history.noMatch.title").waitFor();
  await visit("history-no-match");
  await driver.press("history.noMatch.showAll");
  await driver.selectTab("caseState.draft");
  await rows
    .filter({ hasText: driver.t("caseState.draft") })
    .first()
    .click();
  await visit("detail-draft");
  await driver.page.evaluate(() => window.farz.services.caseRepository.deleteAllCases());
  await visit("detail-deleted");
}

async function tourReview(driver, visit) {
  await driver.acceptDisclaimer();
  await driver.press("preset.minorWound");
  await driver.evaluate();
  await driver.goBack();
  await driver.goBack();
  await driver.selectTab("tab.History");
  await driver.press("review.title");
  await visit("review-empty");
  await driver.insertSampleCases(6);
  await visit("review-few");
  await driver.page.evaluate(() => window.farz.services.caseRepository.deleteAllCases());
  await driver.insertSampleCases(60);
  await visit("review");
  await driver.press("review.acuity.lower");
  await visit("review-cases", { isFullHeight: false });
}

async function tourRules(driver, visit) {
  await driver.acceptDisclaimer();
  await driver.selectTab("tab.Rules");
  for (const section of ["news2", "esi", "safety", "presets"]) {
    await driver.selectTab(`rules.${section}.tab`);
    await visit(`rules-${section}`);
  }
  await driver.getByRole("checkbox", "preset.lowSpo2").click();
  await driver.getByRole("checkbox", "preset.pedsFever").click();
  await visit("rules-comparison");
}

async function tourSettings(driver, visit) {
  await driver.acceptDisclaimer();
  await driver.insertSampleCases(SAMPLE_CASE_COUNT);
  await driver.selectTab("tab.Settings");
  await visit("settings");
  await driver.press("settings.deleteAll");
  await visit("settings-delete-all");
  await driver.press("common.cancel");
  await driver.press("disclaimer.title");
  await visit("disclaimer-review");
  await driver.goBack();
  await breakService(driver, "caseRepository", "listRecords", { isPending: true });
  await driver.press("settings.export");
  await visit("settings-exporting");
  await driver.page.evaluate(() => {
    window.farz.services.restartApp = () => Promise.reject(new Error("Injected failure"));
  });
  await driver.choose(
    "language.title",
    driver.t(`language.name.${driver.language === "en" ? "ar" : "en"}`),
  );
  await visit("settings-restart-failed");
}

async function tourPractice(driver, visit) {
  await driver.acceptDisclaimer();
  await driver.press("practice.title");
  await visit("practice-start");
  await driver.getByRole("textbox", "practice.join.label").fill(ROUND_CODE);
  await driver.press("practice.join.button");
  await visit("practice-question");
  for (let caseNumber = 1; caseNumber <= 10; caseNumber += 1) {
    await driver.chooseLevel("practice.question", 3);
    if (caseNumber <= 3) {
      await visit(`practice-feedback-${caseNumber}`);
    }
    await driver.press(caseNumber < 10 ? "practice.next" : "practice.finish");
  }
  await visit("practice-summary");
}

async function tourFailures(driver, visit) {
  await driver.acceptDisclaimer();
  await breakService(driver, "caseRepository", "listCases", { isPending: true });
  await driver.selectTab("tab.History");
  await visit("history-loading");
  await driver.selectTab("tab.Home");
  await breakService(driver, "caseRepository", "listCases");
  await driver.selectTab("tab.History");
  await visit("history-load-error");
  await driver.page.evaluate(() => {
    window.farz.services.caseRepository.listCases = async () => ({ items: [null] });
  });
  await driver.press("common.retry");
  await visit("render-error");
  await breakService(driver, "database", "open");
  await driver.press("renderError.recover");
  await visit("database-error");
  await driver.press("databaseError.reset");
  await visit("database-reset");
}

export const TOURS = {
  caseEntry: tourCaseEntry,
  result: tourResult,
  history: tourHistory,
  review: tourReview,
  rules: tourRules,
  settings: tourSettings,
  practice: tourPractice,
  failures: tourFailures,
};
