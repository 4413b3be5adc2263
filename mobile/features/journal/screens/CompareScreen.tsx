import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import {
  BottomSheet,
  Card,
  Icon,
  ListGroup,
  Screen,
  ScreenHeader,
  SegmentedControl,
  Text,
} from '@/components/ui';
import type { Photo } from '@/features/photos';
import { formatTimestamp } from '@/lib/dates';
import { buildOptions, listKeys } from '@/lib/options';

import { DividerComparison } from '../components/DividerComparison';
import { MissingPhotoScreen } from '../components/MissingPhotoScreen';
import { SideBySide } from '../components/SideBySide';
import { PhotoRow } from '../components/TimelineRows';
import { usePersonPhotos } from '../hooks/records';
import {
  choosePhotoPair,
  formatInterval,
  getPhotoDate,
  pairSideLabels,
  type PhotoPair,
} from '../timeline';

const layoutLabels = { sideBySide: 'Side by side', divider: 'Slider' } as const;

type CompareScreenProps = StaticScreenProps<{
  personId: string;
  /** One of the two photos to start with. */
  photoId?: string;
}>;

export function CompareScreen({ route }: CompareScreenProps): ReactElement {
  const { personId, photoId } = route.params;
  const photos = usePersonPhotos(personId);
  const [selectedIds, setSelectedIds] = useState(photoId ? [photoId] : []);
  const [layout, setLayout] = useState<keyof typeof layoutLabels>('sideBySide');
  const [editedSide, setEditedSide] = useState<keyof PhotoPair>('before');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const pair = choosePhotoPair(photos, selectedIds);
  if (!pair) return <MissingPhotoScreen />;
  const otherPhoto = editedSide === 'before' ? pair.after : pair.before;

  function openSheet(side: keyof PhotoPair): void {
    setEditedSide(side);
    setIsSheetVisible(true);
  }

  function selectPhoto(photo: Photo): void {
    setSelectedIds([photo.id, otherPhoto.id]);
    setIsSheetVisible(false);
  }

  return (
    <Screen header={<ScreenHeader title="Compare" />}>
      <SegmentedControl
        label="Layout"
        options={buildOptions(layoutLabels)}
        value={layout}
        onChange={setLayout}
      />
      <Card padding="none" className="gap-2.5 p-2.5">
        {layout === 'divider' ? <DividerComparison pair={pair} /> : <SideBySide pair={pair} />}
        <Text variant="section" role="heading" className="text-center">
          {formatInterval(getPhotoDate(pair.before), getPhotoDate(pair.after))}
        </Text>
      </Card>
      {listKeys(pairSideLabels).map((side) => (
        <ListGroup key={side} title={pairSideLabels[side]}>
          <PhotoRow
            photo={pair[side]}
            title={formatTimestamp(pair[side].takenAt)}
            trailing={
              <Text variant="strong" color="primaryText">
                Change
              </Text>
            }
            onPress={() => openSheet(side)}
          />
        </ListGroup>
      ))}
      <BottomSheet
        title={`Compare with ${formatTimestamp(otherPhoto.takenAt)}`}
        isVisible={isSheetVisible}
        isScrollable={false}
        onClose={() => setIsSheetVisible(false)}
      >
        <FlatList
          data={photos.filter((photo) => photo !== otherPhoto)}
          renderItem={({ item: photo }) => (
            <PhotoRow
              photo={photo}
              title={formatTimestamp(photo.takenAt)}
              trailing={
                photo === pair[editedSide] ? (
                  <Icon name="checkmark-circle" size={30} color="primary" />
                ) : (
                  <Icon name="ellipse-outline" size={30} color="textSubtle" />
                )
              }
              onPress={() => selectPhoto(photo)}
            />
          )}
        />
      </BottomSheet>
    </Screen>
  );
}
