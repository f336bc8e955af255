import { useNavigation } from "@react-navigation/native";

export function useOpenRule() {
  const navigation = useNavigation();
  return (ruleId) => navigation.navigate("RuleDetail", { ruleId });
}
