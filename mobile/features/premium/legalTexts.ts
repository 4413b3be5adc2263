export interface LegalDocument {
  title: string;
  summary: string;
  sections: readonly { heading: string; paragraphs: readonly string[] }[];
}

export const termsOfUse: LegalDocument = {
  title: 'Terms of Use',
  summary:
    'Lamella is for cosmetic and educational use only. By using it, you agree to these terms.',
  sections: [
    {
      heading: 'Not medical advice',
      paragraphs: [
        'Lamella gives no medical diagnosis, treatment or healthcare advice. Scores, routines, ingredient flags and calculators are estimates, and they can be wrong. The Skin Analyzer does not assess moles.',
        'Take anything that is new, changing, painful or not healing to a medical professional. If you have an allergy, read the product’s own label.',
      ],
    },
    {
      heading: 'Premium',
      paragraphs: [
        'Premium unlocks the Skin Analyzer and clinical routine generation. Both need an account and a connection. Everything else is free.',
        'Your app store charges the price shown when you subscribe, and again each month or year until you cancel. To avoid the next charge, cancel in the store’s subscription settings at least 24 hours before the renewal. The store also handles refunds.',
        'Deleting the app or your account does not cancel a plan. A plan serves one Lamella account at a time. Results and routines you saved stay readable after it ends.',
      ],
    },
    {
      heading: 'Continuing education',
      paragraphs: [
        'A course earns CEU hours only in the states it is accredited for, and its page says so before the first lesson. Any other pass records study hours. State rules change, so confirm yours with your board. Renewing your license is your responsibility.',
      ],
    },
    {
      heading: 'Your clients',
      paragraphs: [
        'Get a client’s consent before you store or analyze their photo, and withdraw it in Lamella when they ask. Work within the scope of your license, and review every generated routine before you share it.',
      ],
    },
    {
      heading: 'Your content',
      paragraphs: [
        'Your photos, notes and records belong to you. Lamella uses them only to provide the features you ask for. Without backup or an export, they exist on this phone alone and are lost with it.',
      ],
    },
  ],
};

export const privacyPolicy: LegalDocument = {
  title: 'Privacy Policy',
  summary:
    'Without an account, your journal stays on this phone. Lamella shows no ads and sells no data.',
  sections: [
    {
      heading: 'On your phone',
      paragraphs: [
        'Your profile, hours, clients, photos, routines and logs are kept in the app’s private storage. Photos lose their location and other metadata when you add them, and they stay out of your camera roll. An iPhone includes them in its own device backup.',
      ],
    },
    {
      heading: 'With an account',
      paragraphs: [
        'We store your email address and use it to send sign-in codes. With backup on, your records and photos are also stored on Lamella’s server, for your account only. They are not end-to-end encrypted.',
        'Before anything you made as a guest uploads, Lamella lists it and asks. Otherwise, backup starts when you sign in. You can turn it off in Profile.',
      ],
    },
    {
      heading: 'What each tool sends',
      paragraphs: [
        'The Skin Analyzer sends a reduced copy of the photo. The server locates the face, measures the skin and keeps neither the photo nor the result. It does not identify anyone. A result you save, with its photo and face map, becomes part of the journal.',
        'Clinical routine generation sends skin type, concerns, sensitivities and contraindications, without a name.',
        'The Label Scanner reads the photo on your phone and sends only the text. The Color Theory Analyzer and the calculators send nothing.',
      ],
    },
    {
      heading: 'Purchases',
      paragraphs: [
        'Your app store takes the payment, and Lamella never sees your card. When you are signed in, the store’s receipt goes to our server, which keeps the purchase’s identifier and expiry date.',
      ],
    },
    {
      heading: 'Diagnostics',
      paragraphs: [
        'Crashes and errors are reported to Firebase Crashlytics, a Google service, with an installation identifier, your phone’s model and its system version. Reports hold no photos, notes or names.',
        'Face detection, and text recognition on Android, run on your phone with Google’s ML Kit. It can send Google usage and performance figures, but never your photos.',
      ],
    },
    {
      heading: 'Export and deletion',
      paragraphs: [
        'In Profile, you can export everything or delete all data. Deleting erases your records and photos from this phone and, when you are signed in, your account and its backup from the server.',
        'Deleting a client, or withdrawing their consent, deletes their photos and analyses.',
      ],
    },
  ],
};
