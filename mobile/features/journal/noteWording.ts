import type { Person } from '@/features/people';

const clientWording = {
  noun: 'visit note',
  generalPrompt: 'Goals, preferences and anything to remember at every visit.',
  datedPrompt: 'Write down what you did, what you used and how the skin responded.',
};

const personalWording = {
  noun: 'dated note',
  generalPrompt: 'Your goals, and what has or hasn’t worked for you.',
  datedPrompt: 'Write down what you changed and how your skin responded.',
};

export function getNoteWording(person: Person): typeof clientWording {
  return person.isMe ? personalWording : clientWording;
}
