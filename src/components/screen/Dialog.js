import { useState } from "react";
import { Modal, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/base/Button";
import { TapGuard } from "@/components/base/TapGuard";
import { Heading, Text } from "@/components/base/Text";
import { TextField } from "@/components/inputs/TextField";
import { useDialog } from "@/stores/dialog";
import { COLUMN } from "./column";
import { ScrollWithMoreBelow } from "./MoreBelow";
import { PrivacyCover } from "./PrivacyCover";
import { ThemeScope } from "./ThemeProvider";

function Question({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  alternativeLabel,
  requiredWord,
  isSafe,
  isFinal,
  answer,
}) {
  const [typed, setTyped] = useState("");
  const isLocked = Boolean(requiredWord) && typed.trim().toUpperCase() !== requiredWord;
  const instruction = `Type ${requiredWord} to confirm`;
  return (
    // In a browser the card takes the focus, so a stray Enter confirms nothing.
    <TapGuard tabIndex={-1} className="gap-3 rounded-sheet border border-line bg-card p-5 web:outline-none">
      <Heading>{title}</Heading>
      <Text tone="muted">{message}</Text>
      {requiredWord && (
        <View className="gap-1">
          <Text isStrong>{instruction}</Text>
          <TextField
            testID="erase-word"
            label={instruction}
            value={typed}
            onChangeText={setTyped}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </View>
      )}
      <View className="gap-2 pt-1">
        <TapGuard stops="lateTaps" isExempt={isSafe && !isFinal}>
          <Button
            testID="confirm"
            label={confirmLabel}
            variant={isSafe ? "filled" : "caution"}
            isLarge
            disabled={isLocked}
            onPress={() => answer("confirm")}
          />
        </TapGuard>
        {alternativeLabel && (
          <TapGuard stops="lateTaps" isExempt={!isFinal}>
            <Button label={alternativeLabel} variant="outline" isLarge onPress={() => answer("alternative")} />
          </TapGuard>
        )}
        <Button
          testID="cancel"
          label={cancelLabel}
          variant={isSafe ? "outline" : "filled"}
          isLarge
          onPress={() => answer("cancel")}
        />
      </View>
    </TapGuard>
  );
}

// Shows the question from stores/dialog. Alert.alert would do nothing on web.
export function Dialog() {
  const { question, isPresented, onShow, onDismiss } = useDialog();
  const insets = useSafeAreaInsets();
  // A Modal that is unmounted never calls `onDismiss`, so it stays until iOS has closed it.
  if (!question && !isPresented) return null;
  return (
    <Modal
      visible={Boolean(question)}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={question?.title}
      onShow={onShow}
      onDismiss={onDismiss}
      onRequestClose={() => question?.answer("cancel")}
    >
      <ThemeScope>
        <View className="flex-1 bg-scrim" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
          <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
            <ScrollWithMoreBelow keyboardShouldPersistTaps="handled" contentContainerClassName="grow justify-end">
              <View className={`${COLUMN} py-4`}>{question && <Question {...question} />}</View>
            </ScrollWithMoreBelow>
          </KeyboardAvoidingView>
        </View>
        <PrivacyCover />
      </ThemeScope>
    </Modal>
  );
}
