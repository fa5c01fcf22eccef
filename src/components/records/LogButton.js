import { useNavigation } from "@react-navigation/native";
import { Button } from "@/components/base/Button";
import { Routes } from "@/routes";

export function LogButton() {
  const navigation = useNavigation();
  return <Button label="Log an episode" icon="plus" isLarge onPress={() => navigation.navigate(Routes.editor)} />;
}
