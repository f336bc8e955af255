// Each flow starts at the disclaimer and calls onScreen(name) at every screen and state it reaches.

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
function injectServiceFault({ page }, serviceName, methodName, { isPending = false } = {}) {
  return page.evaluate(
    (args) => {
      window.farz.services[args.serviceName][args.methodName] = () =>
        args.isPending ? new Promise(() => {}) : Promise.reject(new Error("Injected failure"));
    },
    { serviceName, methodName, isPending },
  );
}

async function visitCaseEntryScreens(driver, onScreen) {
  await onScreen("disclaimer");
  await driver.acceptDisclaimer();
  await onScreen("home");
  await driver.press("common.newCase");
  await onScreen("entry-blank");
  await driver.press("caseEntry.allComplaints");
  await onScreen("entry-complaints");
  await driver.fillCase({ ...BREATHLESS_ADULT, pain: "3" });
  await onScreen("entry-filled");
  await driver.fillCase({ spo2: "130", tempC: "101.3" });
  await onScreen("entry-errors");
  await driver.press("caseEntry.help.link");
  await onScreen("entry-help");
  await driver.press("common.close");
  await driver.goBack();
  await onScreen("entry-discard");
  await driver.press("common.keepEditing");
  await driver.fillCase({ spo2: "86", tempC: "38.5" });
  await injectServiceFault(driver, "caseRepository", "saveDraft");
  await driver.press("caseEntry.evaluate");
  await onScreen("entry-prompt-and-failed-save");
}

async function visitResultScreens(driver, onScreen) {
  await driver.acceptDisclaimer();
  await driver.press("common.newCase");
  await driver.fillCase({ ...BREATHLESS_ADULT, tempC: "" });
  await driver.evaluate();
  await onScreen("result-incomplete");
  await driver.goBack();
  await driver.fillCase({
    ageYears: "2",
    systolicBp: "96",
    spo2: "97",
    heartRate: "165",
    tempC: "39.4",
  });
  await driver.evaluate();
  await onScreen("result-child");
  await driver.press("prompt.reviewAssessment");
  await driver.fillCase({ ...BREATHLESS_ADULT, complaint: undefined, pain: "3" });
  await driver.evaluate();
  await onScreen("result");
  await driver.press("banner.news2High.title", { highMinTotal: 7 });
  await onScreen("rule-detail");
  await driver.goBack();
  await driver.press("result.override");
  await onScreen("override-blank");
  await driver.chooseLevel("level.finalLevel", 4);
  await driver.getByRole("textbox", "override.reason").fill("Looks");
  await driver.press("common.save");
  await onScreen("override-error");
  const reason = { en: "Readings repeated and were normal.", ar: "أُعيدت القياسات وكانت طبيعية." };
  await driver.getByRole("textbox", "override.reason").fill(reason[driver.language]);
  await driver.press("common.save");
  await driver.getByText("caseDetail.overrideReason").waitFor();
  await onScreen("detail-overridden");
}

async function visitHistoryScreens(driver, onScreen) {
  const rows = driver.getRows();
  await driver.acceptDisclaimer();
  await driver.selectTab("tab.History");
  await onScreen("history-empty");
  await driver.insertSampleCases(SAMPLE_CASE_COUNT);
  await onScreen("history", { isFullHeight: false });
  await driver.dragRow(rows.first());
  await onScreen("history-swiped", { isFullHeight: false, isMidGesture: true });
  await driver.page.mouse.up();
  await onScreen("history-delete");
  await driver.press("common.cancel");
  await driver.getByRole("textbox", "history.search").fill("zzz");
  await driver.getByRole("heading", "history.noMatch.title").waitFor();
  await onScreen("history-no-match");
  await driver.press("history.noMatch.showAll");
  await driver.selectTab("caseState.draft");
  await rows
    .filter({ hasText: driver.t("caseState.draft") })
    .first()
    .click();
  await onScreen("detail-draft");
  await driver.page.evaluate(() => window.farz.services.caseRepository.deleteAllCases());
  await onScreen("detail-deleted");
}

async function visitReviewScreens(driver, onScreen) {
  await driver.acceptDisclaimer();
  await driver.press("preset.minorWound");
  await driver.evaluate();
  await driver.goBack();
  await driver.goBack();
  await driver.selectTab("tab.History");
  await driver.press("review.title");
  await onScreen("review-empty");
  await driver.insertSampleCases(6);
  await onScreen("review-few");
  await driver.page.evaluate(() => window.farz.services.caseRepository.deleteAllCases());
  await driver.insertSampleCases(60);
  await onScreen("review");
  await driver.press("review.acuity.lower");
  await onScreen("review-cases", { isFullHeight: false });
}

async function visitRulesScreens(driver, onScreen) {
  await driver.acceptDisclaimer();
  await driver.selectTab("tab.Rules");
  for (const section of ["news2", "esi", "safety", "presets"]) {
    await driver.selectTab(`rules.${section}.tab`);
    await onScreen(`rules-${section}`);
  }
  await driver.getByRole("checkbox", "preset.lowSpo2").click();
  await driver.getByRole("checkbox", "preset.pedsFever").click();
  await onScreen("rules-comparison");
}

async function visitSettingsScreens(driver, onScreen) {
  await driver.acceptDisclaimer();
  await driver.insertSampleCases(SAMPLE_CASE_COUNT);
  await driver.selectTab("tab.Settings");
  await onScreen("settings");
  await driver.press("settings.deleteAll");
  await onScreen("settings-delete-all");
  await driver.press("common.cancel");
  await driver.press("disclaimer.title");
  await onScreen("disclaimer-review");
  await driver.goBack();
  await injectServiceFault(driver, "caseRepository", "listRecords", { isPending: true });
  await driver.press("settings.export");
  await onScreen("settings-exporting");
  await driver.page.evaluate(() => {
    window.farz.services.restartApp = () => Promise.reject(new Error("Injected failure"));
  });
  await driver.choose(
    "language.title",
    driver.t(`language.name.${driver.language === "en" ? "ar" : "en"}`),
  );
  await onScreen("settings-restart-failed");
}

async function visitPracticeScreens(driver, onScreen) {
  await driver.acceptDisclaimer();
  await driver.press("practice.title");
  await onScreen("practice-start");
  await driver.getByRole("textbox", "practice.join.label").fill(ROUND_CODE);
  await driver.press("practice.join.button");
  await onScreen("practice-question");
  for (let caseNumber = 1; caseNumber <= 10; caseNumber += 1) {
    await driver.chooseLevel("practice.question", 3);
    await onScreen(`practice-feedback-${caseNumber}`);
    await driver.press(caseNumber < 10 ? "practice.next" : "practice.finish");
  }
  await onScreen("practice-summary");
}

async function visitFailuresScreens(driver, onScreen) {
  await driver.acceptDisclaimer();
  await injectServiceFault(driver, "caseRepository", "listCases", { isPending: true });
  await driver.selectTab("tab.History");
  await onScreen("history-loading");
  await driver.selectTab("tab.Home");
  await injectServiceFault(driver, "caseRepository", "listCases");
  await driver.selectTab("tab.History");
  await onScreen("history-load-error");
  await driver.page.evaluate(() => {
    window.farz.services.caseRepository.listCases = async () => ({ items: [null] });
  });
  await driver.press("common.retry");
  await onScreen("render-error");
  await injectServiceFault(driver, "database", "open");
  await driver.press("renderError.recover");
  await onScreen("database-error");
  await driver.press("databaseError.reset");
  await onScreen("database-reset");
}

export const SCREEN_FLOWS = {
  caseEntry: visitCaseEntryScreens,
  result: visitResultScreens,
  history: visitHistoryScreens,
  review: visitReviewScreens,
  rules: visitRulesScreens,
  settings: visitSettingsScreens,
  practice: visitPracticeScreens,
  failures: visitFailuresScreens,
};
