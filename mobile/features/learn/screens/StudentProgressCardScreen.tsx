import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import {
  Button,
  CheckboxRow,
  DiscardGuard,
  Field,
  FormSelectField,
  FormTextField,
  ListGroup,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { useCatalog } from '@/features/content';
import { useSharePdf } from '@/hooks/useSharePdf';
import { getToday } from '@/lib/dates';

import { buildProgressCardDocument } from '../documents/progressCardDocument';
import { useLearner } from '../hooks/useLearner';
import { studentCardFormSchema } from '../studentCardForm';

export function StudentProgressCardScreen(): ReactElement {
  const { courses = [], lessons = [] } = useCatalog() ?? {};
  const { name: instructorName } = useLearner();
  const { control, formState, getValues, handleSubmit } = useForm({
    resolver: zodResolver(studentCardFormSchema),
    defaultValues: {
      studentName: '',
      courseId: '',
      completedLessonIds: [],
      quizScore: '',
      note: '',
    },
  });
  const courseId = useWatch({ control, name: 'courseId' });
  const { value: completedIds, onChange: setCompletedIds } = useController({
    control,
    name: 'completedLessonIds',
  }).field;
  const courseLessons = lessons
    .filter((lesson) => lesson.courseId === courseId)
    .map(({ id, title }) => ({ id, title, isCompleted: completedIds.includes(id) }));

  const sharePdf = useSharePdf(() => {
    const { studentName, quizScore, note } = studentCardFormSchema.parse(getValues());
    return buildProgressCardDocument({
      learnerName: studentName,
      date: getToday(),
      courses: courses
        .filter(({ id }) => id === courseId)
        .map(({ title }) => ({ title, lessons: courseLessons, quizScore })),
      instructor: { name: instructorName, note },
    });
  });

  return (
    <Screen
      header={<ScreenHeader title="Student’s card" />}
      footer={
        <Button
          label="Share student’s card"
          icon="share-outline"
          isLoading={sharePdf.isPending}
          onPress={handleSubmit(() => sharePdf.run())}
        />
      }
    >
      <FormTextField
        control={control}
        name="studentName"
        label="Student’s name"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={80}
      />
      <FormSelectField
        control={control}
        name="courseId"
        label="Course"
        options={courses.map(({ id, title }) => ({ value: id, label: title }))}
      />
      {courseLessons.length > 0 && (
        <Field label="Lessons completed">
          <ListGroup>
            {courseLessons.map(({ id, title, isCompleted }) => (
              <CheckboxRow
                key={id}
                title={title}
                isChecked={isCompleted}
                onChange={(isChecked) =>
                  setCompletedIds(
                    isChecked
                      ? [...completedIds, id]
                      : completedIds.filter((other) => other !== id),
                  )
                }
              />
            ))}
          </ListGroup>
        </Field>
      )}
      <FormTextField
        control={control}
        name="quizScore"
        label="Quiz score (optional)"
        hint="A percentage from 0 to 100."
        inputMode="decimal"
        maxLength={8}
      />
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        multiline
        maxLength={2000}
      />
      <DiscardGuard isDirty={formState.isDirty} />
    </Screen>
  );
}
