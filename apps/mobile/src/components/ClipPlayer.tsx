import { useIsFocused } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect } from 'react';

import { useIsForeground } from '@/hooks/useIsForeground';

type ClipPlayerProps = {
  /** Use it as the component's `key` too: the player's setup does not run again for a new source. */
  uri: string;
  onFirstFrame: () => void;
  onError: () => void;
};

export function ClipPlayer({ uri, onFirstFrame, onError }: ClipPlayerProps): ReactElement {
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const player = useVideoPlayer(uri, newPlayer => {
    newPlayer.muted = true;
    newPlayer.loop = true;
    newPlayer.audioMixingMode = 'mixWithOthers';
    newPlayer.keepScreenOnWhilePlaying = false;
  });

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') {
      onError();
    }
  });

  // The system pauses the player in the background and does not resume it.
  useEffect(() => {
    if (isVisible) {
      player.play();
    } else {
      player.pause();
    }
  }, [isVisible, player]);

  return (
    <VideoView
      player={player}
      contentFit="contain"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // Android clips only a texture view to its parent's rounded corners.
      surfaceType="textureView"
      onFirstFrameRender={onFirstFrame}
      style={{ width: '100%', height: '100%' }}
    />
  );
}
