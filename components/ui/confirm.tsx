import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '@/contexts/locale';
import { answerQuestion, useConfirmStore, type Question } from '@/hooks/stores/confirm';

import { Button } from './button';
import { Dialog } from './dialog';
import { FormScroll } from './form-scroll';
import { Row } from './layout';
import { OverlayTitle } from './overlay-title';
import { Text } from './text';
import { TextField } from './text-field';

/** Shows the question that `ask` has put. */
export function ConfirmHost(): ReactElement | null {
  const question = useConfirmStore((state) => state.question);
  if (!question) return null;
  return (
    <Dialog label={question.title} onDismiss={() => answerQuestion(false)}>
      <QuestionBody {...question} />
    </Dialog>
  );
}

function QuestionBody({ title, message, yes, no, typed }: Question): ReactElement {
  const { t } = useLocale();
  const [word, setWord] = useState('');
  const locked = typed !== undefined && !typed.accepts(word);
  return (
    <FormScroll>
      <OverlayTitle verbatim>{title}</OverlayTitle>
      <Text>{message}</Text>
      {/* The answers scroll with the warning, so that they never come into view ahead of its end. */}
      {typed && (
        <TextField
          label={typed.prompt}
          value={word}
          onChangeText={setWord}
          autoCapitalize="characters"
          testID="field-word"
        />
      )}
      <Row wrap gap="gutter">
        <Button
          variant="outlined"
          label={no ?? t('common.cancel')}
          onPress={() => answerQuestion(false)}
          style={styles.answer}
          testID="cancel"
        />
        <Button
          variant="destructive"
          label={yes}
          disabled={locked}
          onPress={() => answerQuestion(true)}
          style={styles.answer}
          testID="confirm"
        />
      </Row>
    </FormScroll>
  );
}

const styles = StyleSheet.create({
  answer: { flexGrow: 1 },
});
