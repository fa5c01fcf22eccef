// Android reports a "blur" whenever another window takes the focus: a notice of the system's, or the app's own dialog.
import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { repository } from "@/services/database/repository";
import { begin } from "../support/exercise";
import { emit, launch, press } from "../support/phone";

test("Eyes closed darkens Android's navigation bar, and does not hide it", async () => {
  await launch(({ settings }) => settings.update({ theme: "light" }));
  await begin("box");
  await press("Eyes closed");
  const bars = screen.UNSAFE_queryAllByType("NavigationBar").map(({ props }) => props);
  expect(bars.filter((bar) => bar.hidden)).toEqual([]);
  expect(bars.at(-1)?.style).toBe(Platform.OS === "android" ? "light" : undefined);
});

test("the database's file is rebuilt in the background, and not while the app is only covered", async () => {
  await launch();
  const scrub = jest.spyOn(repository, "scrub");
  await emit("blur");
  await emit("change", "inactive");
  expect(scrub).not.toHaveBeenCalled();
  await emit("change", "background");
  expect(scrub).toHaveBeenCalledTimes(1);
});
