import { useTranslation } from "react-i18next";

import { PairRow } from "../../components/common/PairRow";
import { ScreenFrame } from "../../components/common/ScreenFrame";
import { ScreenScroll } from "../../components/common/ScreenScroll";
import { SectionTitle } from "../../components/common/SectionTitle";
import { HomeHeader } from "../../components/home/HomeHeader";
import { HomeTile } from "../../components/home/HomeTile";
import { NewCaseCard } from "../../components/home/NewCaseCard";
import { PresetList } from "../../components/home/PresetList";
import { useLayout } from "../../hooks/useLayout";
import { RECENT_DAY_COUNT, useRecentCaseCount } from "../../hooks/useRecentCaseCount";

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { hasRail } = useLayout();
  const recentCount = useRecentCaseCount();

  const recentTile = (
    <HomeTile
      testID="recent-cases"
      icon="time-outline"
      title={
        recentCount === undefined ? t("tab.History") : t("common.caseCount", { count: recentCount })
      }
      subtitle={t("home.recentDays", { dayCount: RECENT_DAY_COUNT })}
      onPress={() => navigation.navigate("History")}
    />
  );
  const practiceTile = (
    <HomeTile
      icon="school-outline"
      title={t("practice.title")}
      subtitle={t("home.practiceSubtitle")}
      onPress={() => navigation.navigate("PracticeStart")}
    />
  );
  const compareLink = {
    label: t("home.compare"),
    onPress: () => navigation.navigate("Rules", { section: "presets" }),
  };

  return (
    <ScreenFrame header={<HomeHeader />} hasDemoStrip>
      <ScreenScroll hasBottomInset={hasRail}>
        <NewCaseCard onPress={() => navigation.navigate("CaseEntry")} />
        <PairRow start={recentTile} end={practiceTile} />
        <SectionTitle title={t("home.presets")} link={compareLink} />
        <PresetList onSelect={(presetId) => navigation.navigate("CaseEntry", { presetId })} />
      </ScreenScroll>
    </ScreenFrame>
  );
}
