import { useNavigation } from '@react-navigation/native';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';

import { Card, Notice } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { OFFLINE_MESSAGE } from '@/lib/api';

function VideoPlayer({ url }: { url: string }): ReactElement {
  const navigation = useNavigation();
  const player = useVideoPlayer(url);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  // The lesson stays mounted, and audible, under a screen that one of its links opens.
  useEffect(() => navigation.addListener('blur', () => player.pause()), [navigation, player]);
  if (status === 'error') {
    return (
      <Notice
        tone="warning"
        message="This lesson’s video didn’t load."
        action={{ label: 'Try again', onPress: () => void player.replaceAsync(url) }}
      />
    );
  }
  return (
    <Card padding="none">
      <VideoView
        accessibilityLabel="Lesson video"
        player={player}
        style={{ width: '100%', aspectRatio: 16 / 9 }}
      />
    </Card>
  );
}

export function LessonVideo({ url }: { url: string }): ReactElement {
  return useIsOnline() ? (
    <VideoPlayer url={url} />
  ) : (
    <Notice
      tone="neutral"
      icon="cloud-offline-outline"
      title={OFFLINE_MESSAGE}
      message="The video plays when you’re back online. You can read the lesson now."
    />
  );
}
