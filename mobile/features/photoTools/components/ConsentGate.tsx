import { type ReactElement, type ReactNode, useState } from 'react';

import { Button } from '@/components/ui';
import { type Person, PhotoConsentSheet } from '@/features/people';

interface ConsentGateProps {
  person: Person;
  children: ReactNode;
}

/** Replaces `children` with a button that records the person's photo consent, until there is one. */
export function ConsentGate({ person, children }: ConsentGateProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      {person.hasPhotoConsent ? (
        children
      ) : (
        <Button label="Ask for photo consent" onPress={() => setIsSheetVisible(true)} />
      )}
      <PhotoConsentSheet
        person={person}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
