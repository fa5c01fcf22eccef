import { act, screen, within } from "@testing-library/react-native";
import { Platform } from "react-native";
import { watchSound } from "@/stores/cues";
import { useSettings } from "@/stores/settings";
import { begin, waitUntil } from "../support/exercise";
import { emit, launch, press, rows, tap, tapElement, type, wait } from "../support/phone";
import { audioModule, speaker, speechModule } from "../support/speaker";

jest.mock("../../assets/tones/rise.wav", () => "rise");
jest.mock("../../assets/tones/fall.wav", () => "fall");
jest.mock("../../assets/tones/level.wav", () => "level");
jest.mock("../../assets/tones/finish.wav", () => "finish");

const VOICES = {
  ios: ["com.apple.speech.synthesis.voice.Bells", "com.apple.voice.compact.en-GB.Daniel"],
  android: ["en-gb-x-gba-network", "en-gb-x-gba-local"],
}[Platform.OS].map((identifier) => ({ identifier, language: "en-GB" }));

const launchWith = (sound) => launch(({ settings }) => settings.update({ sound }));

beforeEach(() => Object.assign(speaker, { heard: [], playing: new Set(), isSilenced: false, voices: VOICES }));

// The app keeps a sound open for as long as it is chosen, and each test has voices of its own.
afterEach(async () => {
  const stopWatching = watchSound();
  await act(async () => useSettings.setState({ sound: "off" }));
  stopWatching();
});

test("a chosen sound is opened only after the first screen", async () => {
  await launchWith("tones");
  expect(audioModule.setAudioModeAsync).not.toHaveBeenCalled();
  await wait(1000);
  expect([audioModule.setAudioModeAsync.mock.calls.length, speaker.players.size]).toEqual([1, 0]);
});

test("with sound off, none of it is loaded", async () => {
  await launch();
  await begin("calmBreath");
  await press("Pause");
  expect([audioModule.setAudioModeAsync, speechModule.getAvailableVoicesAsync].map(({ mock }) => mock.calls)).toEqual([
    [],
    [],
  ]);
  expect(screen.queryByTestId("mute")).toBeNull();
});

test("with no English voice on the device, Voice says why and is not chosen", async () => {
  speaker.voices = [{ identifier: "de-de-x-deb-local", language: "de-DE" }];
  if (Platform.OS === "android") speaker.voices.push(VOICES[0]);
  await launch();
  await tap("open-settings", "sound-voice");
  expect(screen.getByRole("alert")).toHaveTextContent(/add an English voice/);
  expect(rows("SELECT sound FROM settings")).toEqual([{ sound: "off" }]);
});

test("tones that cannot be opened hold up nothing", async () => {
  audioModule.setAudioModeAsync.mockRejectedValueOnce(new Error("No")).mockRejectedValueOnce(new Error("No"));
  await launchWith("tones");
  await begin("countdown10");
  await waitUntil(10_050);
  expect([speaker.heard, screen.queryByTestId("done") !== null]).toEqual([[], true]);
});

test("a voice that was slow to answer at launch is tried again when an exercise starts", async () => {
  speechModule.getAvailableVoicesAsync.mockReturnValueOnce(new Promise(() => {}));
  await launchWith("voice");
  await wait(4000);
  await begin("calmBreath");
  await waitUntil(3000);
  expect(speaker.heard).toEqual(["Breathe in", "Breathe out"]);
});

test("a line is dropped if its voice opens too late for it", async () => {
  speechModule.getAvailableVoicesAsync.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 1500, VOICES)),
  );
  await launchWith("voice");
  await begin("calmBreath");
  await waitUntil(3000);
  expect(speaker.heard).toEqual(["Breathe out"]);
});

test("Samsung's voice and a language written en_US are taken, and the language is passed as the engine needs it", async () => {
  speaker.voices = [{ identifier: "en-US-SMTf00", language: "en_US" }];
  await launchWith("voice");
  await begin("calmBreath");
  expect(speechModule.speak).toHaveBeenLastCalledWith(
    "Breathe in",
    expect.objectContaining({ voice: "en-US-SMTf00", language: Platform.OS === "android" ? "en" : "en-US" }),
  );
});

if (Platform.OS === "android") {
  test("a voice that is listed but not installed is passed over, without a sound", async () => {
    speaker.voices = [
      { ...VOICES[1], isMissing: true },
      { identifier: "en-us-x-sfg-local", language: "en-US" },
    ];
    await launchWith("voice");
    await begin("calmBreath");
    expect([speaker.heard, speechModule.speak.mock.lastCall[1].voice]).toEqual([["Breathe in"], "en-us-x-sfg-local"]);
  });
}

test("a voice that fails in mid-exercise says so, but a line that was stopped is no failure", async () => {
  const failLastLine = () => act(async () => speechModule.speak.mock.lastCall[1].onError(new Error("No")));
  await launchWith("voice");
  await begin("calmBreath");
  await press("Pause");
  await failLastLine();
  expect(screen.queryByRole("alert")).toBeNull();
  await press("Resume");
  await waitUntil(4000);
  await failLastLine();
  await press("Pause");
  expect(screen.getByRole("alert")).toHaveTextContent(/English voice/);
});

test("tones rise for in and fall for out, mix with music, and mark the finish", async () => {
  await launchWith("tones");
  await begin("calmBreath");
  await waitUntil(31_000);
  expect(speaker.heard).toEqual([...Array(5).fill(["rise", "fall"]).flat(), "finish"]);
  expect(speaker.mode).toEqual({
    playsInSilentMode: false,
    interruptionMode: "mixWithOthers",
    shouldPlayInBackground: false,
  });
});

test("the voice names each muscle group and what to do, in a voice of the device's own, and never queues", async () => {
  await launch(({ settings }) => settings.update({ sound: "voice", routines: { pmr: { isIntroKnown: true } } }));
  await begin("pmr");
  await waitUntil(31_000);
  expect(speaker.heard).toEqual([
    "Hands. Next, make two firm fists.",
    "Tense. Make two firm fists.",
    "Release. Let your fingers fall open.",
    "Upper arms. Next, bend your elbows and tighten your upper arms.",
  ]);
  expect(speechModule.speak.mock.calls[0][1].voice).toBe(VOICES[1].identifier);
});

test("on a first use the voice gives the caution before anything is tensed, even with the intro skipped", async () => {
  await launchWith("voice");
  await begin("pmr");
  await tap("skip-intro");
  expect(speaker.heard.at(-1)).toMatch(/^Hands\. .*Skip anything that hurts\.$/);
});

test("with haptics off and the voice muted, Eyes closed asks first, and then has only its hold", async () => {
  await launch(({ settings }) => settings.update({ sound: "voice", hapticsEnabled: false }));
  await begin("box");
  await press("Mute", "Eyes closed");
  await tapElement(screen.getAllByRole("button", { name: "Unmute" }).at(-1));
  const controls = within(screen.getByTestId("eyes-closed")).getAllByRole("button");
  expect(controls.map(({ props }) => props.testID)).toEqual(["leave-eyes-closed"]);
  expect(rows("SELECT sound, hapticsEnabled FROM settings")).toEqual([{ sound: "voice", hapticsEnabled: 0 }]);
});

test("the voice reads the prompts and never the answers", async () => {
  await launchWith("voice");
  await begin("reframe");
  await type("answer", "A private thought");
  await press("Next", "Back");
  expect(speaker.heard.map((line) => line.split("?")[0].split(" ").at(-1))).toEqual(["heard", "back", "heard"]);
});

test("the voice keeps quiet for a screen reader", async () => {
  await launchWith("voice");
  await emit("screenReaderChanged", true);
  await begin("calmBreath");
  await waitUntil(7000);
  expect(speaker.heard).toEqual([]);
});

test("the choice of sound and Eyes closed both say that vibrate mode mutes it", async () => {
  await launchWith("tones");
  await begin("box");
  await press("Pause");
  expect(screen.getByText(/on silent or vibrate/)).toBeOnTheScreen();
  await press("Eyes closed");
  expect(screen.getByTestId("eyes-closed")).toHaveTextContent(/on silent or vibrate/);
});

describe.each(["tones", "voice"])("%s", (sound) => {
  test.each([
    ["Pause", () => press("Pause")],
    ["End", () => press("End")],
    ["Mute", () => press("Mute")],
    ["leaving", () => emit("change", "background")],
  ])("stops at once on %s", async (_, interrupt) => {
    await launchWith(sound);
    await begin("calmBreath");
    expect(speaker.playing.size).toBe(1);
    await interrupt();
    expect(speaker.playing.size).toBe(0);
    await wait(7000);
    expect(speaker.heard).toHaveLength(1);
  });

  test("gives the headphones' button back when the app is left, and plays again after a return", async () => {
    await launchWith(sound);
    await begin("countdown10");
    await waitUntil(12_000);
    await emit("change", "background");
    expect([speaker.players.size, speaker.listed.size]).toEqual([0, 0]);
    await emit("change", "active");
    speaker.heard = [];
    await press("Again");
    expect(speaker.heard).toHaveLength(1);
  });

  test("obeys the silent switch", async () => {
    speaker.isSilenced = true;
    await launchWith(sound);
    await begin("calmBreath");
    await waitUntil(3000);
    expect(speaker.heard).toEqual([]);
  });
});
