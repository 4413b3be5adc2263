import { HabitLinks } from './HabitLinks';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { SectionList, View } from 'react-native';

import {
  Button,
  IconButton,
  ListGroupItem,
  Screen,
  ScreenHeader,
  SegmentedControl,
  Text,
} from '@/components/ui';
import { PersonAnalyses } from '@/features/analyzer';
import { PersonColorResults } from '@/features/color';
import type { Person } from '@/features/people';
import type { Photo } from '@/features/photos';
import { PersonRoutines } from '@/features/routines';
import { formatCalendarDate } from '@/lib/dates';
import { buildOptions } from '@/lib/options';

import { usePersonPhotos, useVisitNotes } from '../hooks/records';
import { useAddPhoto } from '../hooks/useAddPhoto';
import { getNoteWording } from '../noteWording';
import type { VisitNote } from '../schema';
import { getPhotoDate, groupByMonth, type MonthSection } from '../timeline';
import { ClientMenu } from './ClientMenu';
import { NotesOverview } from './NotesOverview';
import { PersonSummary } from './PersonSummary';
import { PhotosOverview } from './PhotosOverview';
import { PhotoRow, VisitNoteRow } from './TimelineRows';

const segmentLabels = {
  photos: 'Photos',
  notes: 'Notes',
  routines: 'Routines',
  analyses: 'Analyses',
} as const;

interface PersonJournalProps {
  person: Person;
  /** True when this is the Journal tab itself, as on the Personal path. */
  isTab?: boolean;
}

export function PersonJournal({ person, isTab = false }: PersonJournalProps): ReactElement {
  const navigation = useNavigation();
  const personId = person.id;
  const [segment, setSegment] = useState<keyof typeof segmentLabels>('photos');
  const photos = usePersonPhotos(personId);
  const notes = useVisitNotes(personId);
  const { addPhoto, isBusy, sheets } = useAddPhoto(person);

  const sections = useMemo((): MonthSection<Photo | VisitNote>[] => {
    if (segment === 'photos') return groupByMonth(photos, getPhotoDate);
    return segment === 'notes' ? groupByMonth(notes, (note) => note.date) : [];
  }, [notes, photos, segment]);

  const headerButton = person.isMe ? (
    <IconButton
      icon="create-outline"
      label="Edit my skin details"
      onPress={() => navigation.navigate('SkinProfile', { personId })}
    />
  ) : (
    <ClientMenu person={person} />
  );

  const footers = {
    photos: (
      <Button label="Add photo" icon="camera-outline" isLoading={isBusy} onPress={addPhoto} />
    ),
    notes: (
      <Button
        label={`Add ${getNoteWording(person).noun}`}
        icon="add"
        onPress={() => navigation.navigate('VisitNote', { personId })}
      />
    ),
    routines: null,
    analyses: null,
  };

  return (
    <Screen
      isScrollable={false}
      header={
        isTab ? (
          <ScreenHeader variant="tab" title="Journal" trailing={headerButton} />
        ) : (
          <ScreenHeader trailing={headerButton} />
        )
      }
      footer={footers[segment]}
    >
      <SectionList
        sections={sections}
        windowSize={5}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={
          <View className="gap-4 px-gutter pt-1">
            <PersonSummary person={person} />
            <SegmentedControl
              label="Journal section"
              options={buildOptions(segmentLabels)}
              value={segment}
              onChange={setSegment}
            />
            {segment === 'photos' && <PhotosOverview person={person} photos={photos} />}
            {segment === 'notes' && (
              <NotesOverview person={person} hasVisitNotes={notes.length > 0} />
            )}
            {segment === 'routines' && <PersonRoutines personId={personId} />}
            {segment === 'routines' && person.isMe && <HabitLinks />}
            {segment === 'analyses' && (
              <>
                <PersonAnalyses personId={personId} />
                <PersonColorResults personId={personId} />
              </>
            )}
          </View>
        }
        ListFooterComponent={<View className="h-6" />}
        renderSectionHeader={({ section }) => (
          <Text variant="overline" role="heading" className="px-gutter pb-2 pt-5">
            {formatCalendarDate(`${section.key}-01`, 'MMMM yyyy')}
          </Text>
        )}
        renderItem={({ item, index, section }) => (
          <View className="px-gutter">
            <ListGroupItem index={index} count={section.data.length}>
              {'takenAt' in item ? (
                <PhotoRow
                  photo={item}
                  onPress={() => navigation.navigate('Photo', { photoId: item.id })}
                />
              ) : (
                <VisitNoteRow
                  note={item}
                  onPress={() => navigation.navigate('VisitNote', { personId, noteId: item.id })}
                />
              )}
            </ListGroupItem>
          </View>
        )}
      />
      {sheets}
    </Screen>
  );
}
