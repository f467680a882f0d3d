import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText.js';
import { IconButton } from '../../components/Button/IconButton.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { EmptyState } from '../../components/EmptyState/EmptyState.js';
import { Column } from '../../components/Layout/Layout.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { Screen } from '../../components/Screen/Screen.js';
import { useAssistant } from '../../hooks/useAssistant.js';
import { SPACING } from '../../theme/tokens.js';
import { AnswerCard } from './AnswerCard.js';
import { Composer } from './Composer.js';
import { useStyles } from './styles.js';

export function AssistantScreen({ navigation }) {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const { exchanges, isWaiting, askQuestion } = useAssistant();
  const scrollToExchange = (event) =>
    scrollRef.current?.scrollTo({ y: event.nativeEvent.layout.y - SPACING.xs });

  return (
    <Screen
      title={t('assistant.title')}
      scrollRef={scrollRef}
      trailing={
        <IconButton
          icon="book-open-variant"
          label={t('assistant.manual')}
          onPress={() => navigation.navigate('Manual')}
        />
      }
      footer={<Composer isWaiting={isWaiting} onSend={askQuestion} />}
    >
      {exchanges.length === 0 && <Welcome onAsk={askQuestion} />}
      {exchanges.map((exchange, index) => (
        <Exchange
          key={index}
          exchange={exchange}
          onLayout={index === exchanges.length - 1 ? scrollToExchange : undefined}
        />
      ))}
      <Column justify="flex-end" style={{ flexGrow: 1 }}>
        <AppText variant="caption" color="textMuted" align="center">
          {t('assistant.privacy')}
        </AppText>
      </Column>
    </Screen>
  );
}

function Welcome({ onAsk }) {
  const { t } = useTranslation();
  const questions = Object.values(t('assistant.suggestions', { returnObjects: true }));
  return (
    <>
      <EmptyState
        icon="chat-question-outline"
        title={t('assistant.welcomeTitle')}
        message={t('assistant.welcomeMessage')}
      />
      <ListCard>
        {questions.map((question) => (
          <ListRow key={question} title={question} onPress={() => onAsk(question)} />
        ))}
      </ListCard>
    </>
  );
}

function Exchange({ exchange: { question, answer }, onLayout }) {
  const styles = useStyles();
  return (
    <Column gap="md" onLayout={onLayout}>
      <View style={styles.question}>
        <AppText color="onPrimary">{question}</AppText>
      </View>
      <AnswerCard answer={answer} />
    </Column>
  );
}
