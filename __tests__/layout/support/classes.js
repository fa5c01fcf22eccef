// Under Jest NativeWind leaves className alone. This makes it resolve classes as it does on a phone.
import { execFileSync } from "node:child_process";
import { Platform } from "react-native";
import "react-native-css-interop/dist/runtime/components";
import { injectData } from "react-native-css-interop/dist/runtime/native/styles";

export function loadClasses() {
  const env = { ...process.env, NATIVEWIND_OS: Platform.OS };
  injectData(JSON.parse(execFileSync(process.execPath, [require.resolve("./compileStyles")], { env })));
}
