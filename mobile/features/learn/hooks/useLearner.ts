import { type Profile, useProfile } from '@/features/profile';

export interface Learner extends Pick<Profile, 'name' | 'careerStage' | 'state' | 'licenseNumber'> {
  isProfessional: boolean;
}

/** The profile, without the license details that it keeps after a switch to the Personal path. */
export function useLearner(): Learner {
  const { path, name, careerStage, state, licenseNumber } = useProfile();
  return path === 'professional'
    ? { isProfessional: true, name, careerStage, state, licenseNumber }
    : { isProfessional: false, name, careerStage: null, state: null, licenseNumber: '' };
}
