import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, StatusView, TextField } from "../../components";
import { AppError, describeError } from "../../errors";
import { spacing } from "../../theme";

interface PasswordFormProps {
  /** True if the previous password was wrong. */
  wasRejected: boolean;
  onSubmit: (password: string) => void;
}

export function PasswordForm({
  wasRejected,
  onSubmit,
}: PasswordFormProps): ReactElement {
  const { t } = useTranslation(["attachments", "common"]);
  const [password, setPassword] = useState("");
  const [error, setError] = useState<"wrong" | "missing" | null>(
    wasRejected ? "wrong" : null,
  );

  function submitPassword(): void {
    if (password === "") setError("missing");
    else onSubmit(password);
  }

  function getErrorText(): string | undefined {
    if (error === null) return undefined;
    if (error === "missing") return t("password.missing");
    const { title, message, supportCode } = describeError(
      new AppError("file_password_wrong"),
    );
    return `${title}. ${message}\n${t("common:errorCode", { code: supportCode })}`;
  }

  return (
    <StatusView
      icon="lock-closed-outline"
      title={t("password.title")}
      message={t("password.message")}
    >
      <View style={styles.form}>
        <TextField
          autoFocus
          secureTextEntry
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          label={t("password.label")}
          error={getErrorText()}
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={submitPassword}
        />
        <Button label={t("password.submit")} onPress={submitPassword} />
      </View>
    </StatusView>
  );
}

const styles = StyleSheet.create({
  form: { width: 320, maxWidth: "100%", gap: spacing.md },
});
