import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, ListGroup, ListRow, Notice, Screen, ScreenHeader } from '@/components/ui';
import {
  ceuEntryCollection,
  formatCourseHours,
  getCourseEntryId,
  isAccreditedIn,
} from '@/features/ceu';
import { MissingContentScreen } from '@/features/content';
import { useRecord } from '@/store';

import { PrintedNameRow } from '../components/PrintedNameRow';
import { CertificateCard, PrintCertificateButton } from '../components/CertificateCard';
import { ScoreSummary } from '../components/ScoreSummary';
import { useLearner } from '../hooks/useLearner';
import { isAnsweredCorrectly, PASSING_SCORE } from '../quiz';
import { type QuizResult, quizResultCollection } from '../schema';

interface ResultProps {
  result: QuizResult;
}

function ReviewRow({ result }: ResultProps): ReactElement {
  const navigation = useNavigation();
  const missedCount = result.questions.filter((question) => !isAnsweredCorrectly(question)).length;
  return (
    <ListRow
      icon="reader-outline"
      title="Review your answers"
      subtitle={missedCount > 0 ? `${missedCount} to revisit, each explained` : 'Every one right'}
      onPress={() => navigation.navigate('QuizReview', { resultId: result.id })}
    />
  );
}

function PassedResult({ result }: ResultProps): ReactElement {
  const { isProfessional, state } = useLearner();
  const entry = useRecord(ceuEntryCollection, getCourseEntryId(result.courseId));
  const detail =
    entry && result.hasEarnedHours
      ? `${formatCourseHours(entry.hours, isAccreditedIn(entry, state))} added`
      : 'hours already recorded';
  return (
    <Screen header={<ScreenHeader />} footer={entry && <PrintCertificateButton entry={entry} />}>
      <ScoreSummary
        questions={result.questions}
        title="You passed"
        detail={isProfessional ? detail : undefined}
      />
      {entry && <CertificateCard entry={entry} />}
      <ListGroup>
        <ReviewRow result={result} />
      </ListGroup>
      <PrintedNameRow />
    </Screen>
  );
}

function FailedResult({ result }: ResultProps): ReactElement {
  const navigation = useNavigation();
  const { isProfessional } = useLearner();
  const { courseId } = result;
  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label="Retake quiz"
          icon="refresh"
          onPress={() => navigation.dispatch(StackActions.replace('Quiz', { courseId }))}
        />
      }
    >
      <ScoreSummary
        questions={result.questions}
        title="Not quite yet"
        detail={isProfessional ? 'no hours added' : undefined}
      />
      <Notice
        message={`You need ${PASSING_SCORE}% to pass. Retake the quiz as often as you like; the questions are shuffled each time.`}
      />
      <ListGroup>
        <ReviewRow result={result} />
        <ListRow
          icon="repeat-outline"
          tone="warning"
          title="Practice what you missed"
          subtitle="See each answer as you go"
          onPress={() => navigation.navigate('Practice')}
        />
        <ListRow
          icon="book-outline"
          tone="info"
          title="Reread the lessons"
          subtitle="Each ends with its key points"
          onPress={() => navigation.dispatch(StackActions.popTo('Course', { courseId }))}
        />
      </ListGroup>
    </Screen>
  );
}

export function QuizResultScreen({ route }: StaticScreenProps<{ resultId: string }>): ReactElement {
  const result = useRecord(quizResultCollection, route.params.resultId);
  if (!result) return <MissingContentScreen isUnpublished />;
  return result.passed ? <PassedResult result={result} /> : <FailedResult result={result} />;
}
