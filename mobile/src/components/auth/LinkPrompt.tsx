import { StyleSheet } from 'react-native';
import { LinkButton, type Action } from '../ui/Button';
import { Inline } from '../ui/Stack';
import { Text } from '../ui/Text';

/** A centred question with a link as its answer: "New here? Create an account". */
export function LinkPrompt({ question, ...action }: Action & { question: string }) {
  return (
    <Inline wrap gap={6} justify="center" style={styles.prompt}>
      <Text colour="muted" style={styles.question}>
        {question}
      </Text>
      <LinkButton {...action} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingVertical: 12 },
  question: { fontSize: 13, lineHeight: 17 },
});
