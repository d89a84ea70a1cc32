import { FOLDER_COLORS, type FolderColor, hasCode, nameProblem, splitName } from "@homeward/protocol";
import { yupResolver } from "@hookform/resolvers/yup";
import { useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { object, string } from "yup";
import { Button, PageHeader, Screen, Text, TextField } from "@/components/ui";
import { useBackHandler } from "@/hooks/use-back-handler";
import { i18n } from "@/i18n";
import { errorText } from "@/i18n/errors";
import { confirm } from "@/stores/dialog";
import { toast } from "@/stores/toast";
import { ColorPicker } from "./color-picker";

const schema = object({
  // Keyboards add a space after a suggested word.
  name: string()
    .trim()
    .defined()
    .test((name, { createError }) => {
      const problem = nameProblem(name);
      return problem === null || createError({ message: i18n.t(`files:name.problem.${problem}`) });
    }),
  color: string().oneOf(FOLDER_COLORS).nullable().defined(),
});

export interface Naming {
  name: string;
  color: FolderColor | null;
}

interface NamePageProps {
  title: string;
  subtitle: string;
  submitLabel: string;
  /** With a colour, the form offers the others too. */
  initial: Naming;
  onSubmit(values: Naming): Promise<unknown>;
  onClose(): void;
}

export function NamePage({ title, subtitle, submitLabel, initial, onSubmit, onClose }: NamePageProps) {
  const { t } = useTranslation("files");
  const { control, handleSubmit, setError, getValues, formState } = useForm({
    defaultValues: initial,
    resolver: yupResolver(schema),
  });
  // Typing over a file's name leaves its extension.
  const [stem, setStem] = useState<{ start: number; end: number } | undefined>({
    start: 0,
    end: splitName(initial.name).stem.length,
  });

  const submit = handleSubmit(async (values) => {
    try {
      await onSubmit(values);
      onClose();
    } catch (error) {
      if (hasCode(error, "name_taken", "invalid_name"))
        setError("name", { message: errorText(error) }, { shouldFocus: true });
      else toast.error(error);
    }
  });

  async function leave() {
    const question = {
      title: t("name.discardTitle"),
      message: t("name.discardBody"),
      confirmLabel: t("name.discard"),
      destructive: true,
    };
    if (getValues("name") === initial.name || (await confirm(question))) onClose();
  }
  useBackHandler(true, leave);

  return (
    <Screen inTabs header={<PageHeader title={title} subtitle={subtitle} onBack={leave} />}>
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t("name.label")}
            value={field.value}
            error={fieldState.error?.message}
            selection={stem}
            autoFocus
            autoCorrect={false}
            returnKeyType="done"
            submitBehavior="submit"
            onSelectionChange={() => setStem(undefined)}
            onChangeText={(text) => {
              setStem(undefined);
              field.onChange(text);
            }}
            onBlur={field.onBlur}
            onSubmitEditing={() => formState.isSubmitting || submit()}
          />
        )}
      />
      {initial.color && (
        <View className="gap-1">
          <Text className="font-medium text-sm">{t("color.label")}</Text>
          <Controller
            control={control}
            name="color"
            render={({ field }) => <ColorPicker value={field.value} onChange={field.onChange} />}
          />
        </View>
      )}
      <Button label={submitLabel} size="large" busy={formState.isSubmitting} onPress={() => submit()} />
    </Screen>
  );
}
