import { render, screen } from "@testing-library/react-native";
import { Pressable, ScrollView, Text, View } from "react-native";
import { launch, press, tap } from "../support/phone";
import { loadClasses } from "./support/classes";
import { faultsIn, fitsDown, isClearAtRest } from "./support/faults";
import { moveTo, phone, PHONES } from "./support/phones";
import { settleOn } from "./support/settle";
import { OTHER_LEGS, SOS_LEGS } from "./support/tour";
import { startYoga } from "./support/yoga";

beforeAll(async () => {
  loadClasses();
  await startYoga();
});

// By stop, at the normal text size.
const NEEDS_NO_SCROLLING = {
  notice: "If you or someone else is in danger",
  "home-empty": "Log an episode",
  "history-empty": "Log an episode",
};

async function faultsAlong(walk, leastTarget) {
  const faults = [];
  const phones = [...PHONES];
  await moveTo(phones[0]);
  await walk(async (stop) => {
    // A screen that threw would otherwise pass, as the error screen.
    expect([stop, screen.queryByText("Something went wrong") !== null]).toEqual([stop, stop === "broken-screen"]);
    for (const phone of phones) {
      const boxes = await settleOn(phone);
      const found = faultsIn(boxes, phone, leastTarget);
      const essential = phone.fontScale === 1 && NEEDS_NO_SCROLLING[stop];
      if (essential && !isClearAtRest(boxes, essential)) found.push(`hidden at rest: "${essential}"`);
      faults.push(...found.map((fault) => `${stop}, ${phone.name}: ${fault}`));
    }
    // The next stop begins on the phone where this one ended, which saves a render.
    phones.reverse();
  });
  return faults;
}

test.each(Object.keys(SOS_LEGS))("the SOS path fits every phone, with targets of 56 pt: %s", async (leg) => {
  expect(await faultsAlong(SOS_LEGS[leg], 56)).toEqual([]);
});

test.each(Object.keys(OTHER_LEGS))("the other screens fit every phone, with targets of 44 pt: %s", async (leg) => {
  expect(await faultsAlong(OTHER_LEGS[leg], 44)).toEqual([]);
});

describe("on a medium phone, with its system bars", () => {
  async function hiddenAtRest(...testIDs) {
    const boxes = await settleOn(phone("medium", 1));
    return testIDs.filter((testID) => {
      const box = boxes.find(({ props }) => props.testID === testID);
      return box.scroller && !fitsDown(box, box.scroller);
    });
  }

  beforeEach(() => moveTo(phone("medium", 1)).then(() => launch()));

  test.each(["box", "breath478"])("%s shows its caution's way out, and all its options when paused", async (id) => {
    await tap("sos", `technique-${id}`);
    expect(await hiddenAtRest("phase-label", "caution", "no-holds")).toEqual([]);
    await press("Pause");
    expect(await hiddenAtRest("phase-label", "options")).toEqual([]);
  });
});

describe("the checks themselves", () => {
  const smallest = PHONES.find(({ width, fontScale }) => width === 320 && fontScale > 1);
  const Words = ({ lines, children, ...style }) => (
    <Text numberOfLines={lines} style={{ fontSize: 17, ...style }}>
      {children}
    </Text>
  );
  const Key = ({ label, ...style }) => (
    <Pressable aria-label={label} style={{ width: 56, height: 56, ...style }} onPress={() => {}} />
  );
  const Scroller = (style) => (
    <ScrollView style={style}>
      <Key label="End" height={400} />
    </ScrollView>
  );

  test.each(
    Object.entries({
      'split: "10"': () => <Words width={28}>10</Words>,
      'cut short: "Try another exercise"': () => (
        <Words lines={1} width={240}>
          Try another exercise
        </Words>
      ),
      'off screen: "Done"': () => <Words top={520}>Done</Words>,
      'line too low: "10"': () => <Words lineHeight={22}>10</Words>,
      'out of reach: "Resume"': () => <Key label="Resume" left={280} />,
      'small: "End", 40 x 56': () => <Key label="End" width={40} />,
      'covered: "End"': () => (
        <>
          <Key label="End" />
          <Key label="SOS" top={-56} />
        </>
      ),
      "no room to scroll: 64 pt": () => <Scroller maxHeight={64} />,
      'no sign of more: "Again"': () => (
        <ScrollView>
          <Words marginTop={600}>Again</Words>
        </ScrollView>
      ),
    }),
  )("find %s and nothing else", async (fault, draw) => {
    render(<View style={{ flex: 1, paddingTop: 64 }}>{draw()}</View>);
    expect(faultsIn(await settleOn(smallest), smallest)).toEqual([fault]);
  });
});
