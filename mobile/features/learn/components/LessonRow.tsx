import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, ListRow, Text } from '@/components/ui';

import type { CourseProgress } from '../courseProgress';

const statusStyles = {
  completed: { label: 'Completed', background: 'bg-primary-tint', color: 'primaryText' },
  next: { label: 'Up next', background: 'bg-primary', color: 'onPrimary' },
  locked: { label: 'Locked', background: 'bg-surface-elevated', color: 'textMuted' },
} as const;

interface LessonRowProps {
  lesson: CourseProgress['lessons'][number];
  onPress: () => void;
}

export function LessonRow({ lesson, onPress }: LessonRowProps): ReactElement {
  const { label, background, color } = statusStyles[lesson.status];
  const isLocked = lesson.status === 'locked';
  return (
    <ListRow
      title={lesson.title}
      titleColor={isLocked ? 'textMuted' : 'text'}
      subtitle={`${lesson.readingMinutes} min · ${label}`}
      leading={
        <View
          aria-hidden
          className={`h-9 w-9 items-center justify-center rounded-full ${background}`}
        >
          {lesson.status === 'completed' ? (
            <Icon name="checkmark" size={18} color={color} />
          ) : (
            <Text variant="strong" color={color} allowFontScaling={false}>
              {lesson.order}
            </Text>
          )}
        </View>
      }
      trailing={isLocked && <Icon name="lock-closed-outline" size={18} color="textSubtle" />}
      isDisabled={isLocked}
      onPress={onPress}
    />
  );
}
