import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import type { Question } from "../utils/question";
import { Overlay } from "./Overlay";
import { PillButton } from "./PillButton";
import { Txt } from "./Txt";

interface Props {
  question: Question;
  /** Called once the dialog is gone. Null means that it was closed with no answer. */
  onAnswer(agreed: boolean | null): void;
}

export function AskDialog({ question, onAnswer }: Props): ReactElement {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState<boolean | null>();
  const give = (given: boolean | null) => () =>
    setAnswer(first => (first === undefined ? given : first));
  return (
    <Overlay
      label={question.title}
      visible={answer === undefined}
      onDismiss={give(null)}
      onHidden={() => onAnswer(answer ?? null)}
    >
      <ScrollView contentContainerClassName="gap-3 p-gutter">
        <Txt kind="title" role="heading" maxFontSizeMultiplier={1.4}>
          {question.title}
        </Txt>
        <Txt className="mb-1">{question.text}</Txt>
        <PillButton
          kind="outlined"
          label={question.no ?? t("common.cancel")}
          onPress={give(false)}
        />
        <PillButton label={question.yes} danger={question.danger} onPress={give(true)} />
      </ScrollView>
    </Overlay>
  );
}
