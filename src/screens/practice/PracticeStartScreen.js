import { useTranslation } from "react-i18next";

import { ActionBar } from "../../components/common/ActionBar";
import { AppButton } from "../../components/common/AppButton";
import { FeatureList } from "../../components/common/FeatureList";
import { ScreenFrame } from "../../components/common/ScreenFrame";
import { ScreenScroll } from "../../components/common/ScreenScroll";
import { JoinRoundCard } from "../../components/practice/JoinRoundCard";
import { ROUND_LENGTH } from "../../engine/practice/generateRound";
import { createRoundCode } from "../../engine/practice/roundCode";
import { useServices } from "../../hooks/useServices";

const STEP_ICONS = { read: "reader-outline", pick: "podium-outline", learn: "git-branch-outline" };

export function PracticeStartScreen({ navigation }) {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const steps = Object.entries(STEP_ICONS).map(([name, icon]) => ({
    icon,
    title: t(`practice.step.${name}.title`, { total: ROUND_LENGTH }),
    message: t(`practice.step.${name}.message`),
  }));
  const startRound = (roundCode) => navigation.navigate("PracticeRound", { roundCode });

  return (
    <ScreenFrame title={t("practice.title")} hasBackButton hasDemoStrip>
      <ScreenScroll hasInputs>
        <FeatureList items={steps} />
        <JoinRoundCard onJoin={startRound} />
      </ScreenScroll>
      <ActionBar>
        <AppButton
          label={t("practice.start")}
          icon="play"
          onPress={() => startRound(createRoundCode(generateId()))}
        />
      </ActionBar>
    </ScreenFrame>
  );
}
