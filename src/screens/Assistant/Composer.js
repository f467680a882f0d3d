import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { MAX_QUESTION_LENGTH } from '../../../core/manual/chatLimits.js';
import { IconButton } from '../../components/Button/IconButton.js';
import { TextField } from '../../components/Field/TextField.js';
import { Column, Row } from '../../components/Layout/Layout.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useStyles } from './styles.js';

const MAX_LINE_COUNT = 3;

export function Composer({ isWaiting, onSend }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState('');
  const question = text.trim();
  const canSend = question !== '' && !isWaiting;
  useDiscardGuard(question !== '');

  function sendQuestion() {
    if (canSend) {
      Keyboard.dismiss();
      setText('');
      onSend(question);
    }
  }

  return (
    <Row>
      <Column isFlexible>
        <TextField
          aria-label={t('assistant.question')}
          placeholder={t('assistant.placeholder')}
          value={text}
          onChangeText={setText}
          maxLength={MAX_QUESTION_LENGTH}
          multiline
          numberOfLines={text === '' ? 1 : MAX_LINE_COUNT}
          submitBehavior="submit"
          enterKeyHint="send"
          onSubmitEditing={sendQuestion}
          inputStyle={styles.input}
        />
      </Column>
      <IconButton
        icon="send"
        label={t('assistant.send')}
        isDisabled={!canSend}
        onPress={sendQuestion}
      />
    </Row>
  );
}
