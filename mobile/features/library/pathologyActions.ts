export const pathologyActions = {
  proceed: {
    label: 'Proceed',
    headline: 'Proceed with the service',
    tone: 'primary',
    icon: 'checkmark-circle-outline',
  },
  modify: {
    label: 'Modify',
    headline: 'Modify the service',
    tone: 'warning',
    icon: 'options-outline',
  },
  refer: {
    label: 'Refer',
    headline: 'Refer to a medical professional',
    tone: 'danger',
    icon: 'medkit-outline',
  },
} as const;

export const PATHOLOGY_SCOPE_TEXT =
  'A reference for recognizing and referring. Only a medical professional can diagnose or treat.';
