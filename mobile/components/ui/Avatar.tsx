import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { tones } from './tones';

const sizes = {
  small: { container: 'h-11 w-11', textVariant: 'rowTitle' },
  medium: { container: 'h-14 w-14', textVariant: 'navigationTitle' },
  large: { container: 'h-16 w-16', textVariant: 'subheading' },
} as const;

const avatarTones = [tones.tertiary, tones.info, tones.warning, tones.primary];

/** Returns the first letter or digit of the first and last words of `name`. */
function getInitials(name: string): string {
  const [first = '', ...rest] = name
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return `${first}${rest.at(-1) ?? ''}`.toUpperCase();
}

interface AvatarProps {
  name: string;
  size?: keyof typeof sizes;
}

/** Decorative initials on a tone derived from `name`. Show the name beside it. */
export function Avatar({ name, size = 'small' }: AvatarProps): ReactElement {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const { background, color } = avatarTones[checksum % avatarTones.length] ?? tones.primary;
  const { container, textVariant } = sizes[size];
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${container} ${background}`}
    >
      <Text variant={textVariant} color={color} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
