import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LogoMark, Waves } from '@/components/illustrations';
import { Button, InverseSurface, Text } from '@/components/ui';
import type { CeuEntry } from '@/features/ceu';
import { useSharePdf } from '@/hooks/useSharePdf';

import { buildCertificate } from '../certificate';
import { buildCertificateDocument } from '../documents/certificateDocument';
import { useLearner } from '../hooks/useLearner';

export function CertificateCard({ entry }: { entry: CeuEntry }): ReactElement {
  const learner = useLearner();
  const { courseTitle, recipientName, accreditation, facts } = buildCertificate(entry, learner);
  return (
    <InverseSurface className="rounded-sheet">
      <View className="gap-3 px-5 pb-7 pt-4">
        <View className="flex-row items-center gap-3">
          <Text variant="overline" className="flex-1">
            Certificate of completion
          </Text>
          <LogoMark size={30} />
        </View>
        <View className="gap-0.5">
          <Text variant="heading" className="mb-1">
            {courseTitle}
          </Text>
          {recipientName !== '' && <Text variant="secondary">Awarded to {recipientName}</Text>}
          {learner.isProfessional && <Text variant="secondary">{accreditation}</Text>}
        </View>
        <View className="flex-row flex-wrap justify-between gap-2">
          {facts.map(({ label, value }) => (
            <View key={label} className="max-w-full">
              <Text variant="overline">{label}</Text>
              <Text variant="rowTitle">{value}</Text>
            </View>
          ))}
        </View>
      </View>
      <Waves height={62} />
    </InverseSurface>
  );
}

export function PrintCertificateButton({ entry }: { entry: CeuEntry }): ReactElement {
  const learner = useLearner();
  const sharePdf = useSharePdf(() => buildCertificateDocument(buildCertificate(entry, learner)));
  return (
    <Button
      label="Print certificate"
      icon="print-outline"
      isLoading={sharePdf.isPending}
      onPress={sharePdf.run}
    />
  );
}
