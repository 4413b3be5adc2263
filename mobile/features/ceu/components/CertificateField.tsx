import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Card, Field, ListGroup, ListRow } from '@/components/ui';
import { StoredPhoto } from '@/features/photos';

const PREVIEW_STYLE = { height: 220, borderRadius: 14 };
const PHOTO_LABEL = 'Your certificate';

/** A picked photo is imported only when the entry is saved. */
export type Certificate =
  | { status: 'none' }
  | { status: 'picked'; uri: string }
  | { status: 'stored'; uri: string; remoteKey: string | null };

interface CertificateFieldProps {
  certificate: Certificate;
  onChoose: () => void;
  onRemove: () => void;
}

export function CertificateField({
  certificate,
  onChoose,
  onRemove,
}: CertificateFieldProps): ReactElement {
  return (
    <Field label="Certificate (optional)">
      {certificate.status === 'none' ? (
        <ListGroup>
          <ListRow
            title="Add certificate photo"
            subtitle="It prints with your hours card"
            icon="camera-outline"
            onPress={onChoose}
          />
        </ListGroup>
      ) : (
        <Card padding="compact" className="gap-3">
          {certificate.status === 'picked' ? (
            <Image
              source={certificate.uri}
              accessibilityLabel={PHOTO_LABEL}
              contentFit="contain"
              cachePolicy="none"
              style={PREVIEW_STYLE}
            />
          ) : (
            <StoredPhoto
              photo={certificate}
              size="full"
              label={PHOTO_LABEL}
              contentFit="contain"
              style={PREVIEW_STYLE}
            />
          )}
          <View className="flex-row gap-3">
            <Button
              label="Replace"
              variant="tinted"
              size="small"
              className="flex-1"
              onPress={onChoose}
            />
            <Button
              label="Remove"
              variant="outline"
              size="small"
              className="flex-1"
              onPress={onRemove}
            />
          </View>
        </Card>
      )}
    </Field>
  );
}
