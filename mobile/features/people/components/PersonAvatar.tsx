import type { ReactElement } from 'react';

import { Avatar, IconContainer } from '@/components/ui';

import type { Person } from '../person';

export function PersonAvatar({ person }: { person: Person | undefined }): ReactElement {
  if (!person) return <IconContainer icon="people-outline" />;
  return person.isMe ? (
    <IconContainer icon="person-outline" />
  ) : (
    <Avatar name={person.name} size="small" />
  );
}
