import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { answerQuestion, useConfirmStore, type Question } from '@/hooks/stores/confirm';
import { useLocale } from '@/hooks/use-locale';
import { nameKey } from '@/lib/names';

import { Button } from './button';
import { Dialog } from './dialog';
import { FormScroll } from './form-scroll';
import { Row } from './layout';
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
  const locked = typed !== undefined && !typed.words.map(nameKey).includes(nameKey(word));
  return (
    <>
      <FormScroll>
        <Text role="heading" variant="heading" verbatim>
          {title}
        </Text>
        <Text>{message}</Text>
        {typed && (
          <TextField
            label={typed.prompt}
            value={word}
            onChangeText={setWord}
            autoCapitalize="characters"
            testID="field-word"
          />
        )}
      </FormScroll>
      <Row wrap gap="gutter" style={styles.answers}>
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
    </>
  );
}

const styles = StyleSheet.create({
  answers: { padding: SPACE.gutter, paddingTop: SPACE.hair },
  answer: { flexGrow: 1 },
});
