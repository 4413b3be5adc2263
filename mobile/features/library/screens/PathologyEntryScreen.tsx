import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import {
  Badge,
  Card,
  Icon,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  SectionHeader,
  SingleChoiceChips,
  Text,
  tones,
} from '@/components/ui';
import { skinTones } from '@/constants/theme';
import { Diagram, MissingContentScreen, type PathologyEntry, useContent } from '@/features/content';

import { BookmarkButton } from '../components/BookmarkButton';
import { ReadingHeader } from '../components/ReadingHeader';
import { PATHOLOGY_SCOPE_TEXT, pathologyActions } from '../pathologyActions';

interface SectionProps {
  entry: PathologyEntry;
}

function GuidanceCard({ entry }: SectionProps): ReactElement {
  const { headline, tone, icon } = pathologyActions[entry.action];
  return (
    <Card tone={tone} className="gap-2">
      <View className="flex-row gap-2">
        <Icon name={icon} color={tones[tone].color} />
        <Text variant="rowTitle" color={tones[tone].color} className="flex-1">
          {headline}
        </Text>
      </View>
      <Text>{entry.guidance}</Text>
    </Card>
  );
}

function AppearanceSection({ entry }: SectionProps): ReactElement {
  const rows = [
    { title: 'On light skin', text: entry.appearanceLight, color: skinTones.fair.base },
    { title: 'On deep skin', text: entry.appearanceDeep, color: skinTones.deep.base },
  ];
  return (
    <>
      <SectionHeader title="How it looks" />
      <ListGroup>
        {rows.map(({ title, text, color }) => (
          <View key={title} className="flex-row gap-3 py-4">
            <View className="h-11 w-11 rounded-field" style={{ backgroundColor: color }} />
            <View className="flex-1 gap-0.5">
              <Text variant="rowTitle">{title}</Text>
              <Text color="textMuted">{text}</Text>
            </View>
          </View>
        ))}
      </ListGroup>
    </>
  );
}

function LesionSection({ entry }: SectionProps): ReactElement | null {
  const [lesionType, setLesionType] = useState(entry.lesionTypes[0]);
  if (!lesionType) return null;
  const options = entry.lesionTypes.map((value) => ({
    value,
    label: value.charAt(0).toUpperCase() + value.slice(1),
  }));
  return (
    <>
      <SectionHeader title="Typical lesions" />
      <View className="gap-2">
        <SingleChoiceChips
          label="Lesion type"
          options={options}
          value={lesionType}
          onChange={setLesionType}
        />
        <Diagram diagramId={`lesion-${lesionType}`} />
      </View>
    </>
  );
}

function AvoidSection({ entry }: SectionProps): ReactElement | null {
  if (entry.avoid.length === 0) return null;
  return (
    <>
      <SectionHeader title="What to avoid" />
      <Card className="gap-3">
        {entry.avoid.map((text) => (
          <View key={text} className="flex-row gap-2.5">
            <Icon name="close-circle-outline" color="danger" />
            <Text className="flex-1">{text}</Text>
          </View>
        ))}
      </Card>
    </>
  );
}

function LookAlikeSection({ entry }: SectionProps): ReactElement | null {
  const navigation = useNavigation();
  const entries = useContent()?.pathologyEntries;
  if (entry.lookAlikes.length === 0) return null;
  return (
    <>
      <SectionHeader title="Look-alikes" />
      <ListGroup>
        {entry.lookAlikes.map((name) => {
          const lookAlike = entries?.find(
            (other) => other.name.toLowerCase() === name.toLowerCase(),
          );
          return (
            <ListRow
              key={name}
              title={name}
              subtitle={lookAlike && pathologyActions[lookAlike.action].headline}
              onPress={
                lookAlike &&
                (() =>
                  navigation.dispatch(
                    StackActions.push('PathologyEntry', { entryId: lookAlike.id }),
                  ))
              }
            />
          );
        })}
      </ListGroup>
    </>
  );
}

export function PathologyEntryScreen({
  route,
}: StaticScreenProps<{ entryId: string }>): ReactElement {
  const content = useContent();
  const entry = content?.pathologyEntries.find(({ id }) => id === route.params.entryId);
  if (!entry) return <MissingContentScreen isUnpublished={content !== undefined} />;

  return (
    <Screen
      header={
        <ScreenHeader
          title="Pathology guide"
          trailing={<BookmarkButton kind="pathology" id={entry.id} />}
        />
      }
    >
      <View className="gap-2.5">
        <ReadingHeader overline={entry.category} title={entry.name} summary={entry.summary} />
        {entry.aliases.length > 0 && (
          <Text variant="caption">Also called: {entry.aliases.join(', ')}</Text>
        )}
        {entry.isContagious ? (
          <Badge label="Contagious" tone="tertiary" icon="alert-circle" />
        ) : (
          <Badge label="Not contagious" tone="neutral" />
        )}
      </View>
      <GuidanceCard entry={entry} />
      <AppearanceSection entry={entry} />
      <LesionSection entry={entry} />
      <AvoidSection entry={entry} />
      <LookAlikeSection entry={entry} />
      <Text variant="caption" className="text-center">
        {PATHOLOGY_SCOPE_TEXT}
      </Text>
    </Screen>
  );
}
