import { useNavigation } from "@react-navigation/native";
import { Routes } from "@/routes";
import { Button } from "./Button";

export function LogButton() {
  const navigation = useNavigation();
  return <Button label="Log an episode" icon="plus" isLarge onPress={() => navigation.navigate(Routes.editor)} />;
}
