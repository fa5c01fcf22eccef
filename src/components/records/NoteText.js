import { View } from "react-native";
import { Text } from "@/components/base/Text";
import { isRightToLeft } from "@/entities/text/text";

const RIGHT_TO_LEFT = { textAlign: "right", writingDirection: "rtl" };

// A phone aligns a whole text one way, so each line is a text of its own.
export const NoteText = ({ children }) => (
  <View>
    {children.split(/\r?\n/).map((line, index) => (
      <Text key={index} selectable style={isRightToLeft(line) && RIGHT_TO_LEFT}>
        {line || " "}
      </Text>
    ))}
  </View>
);
