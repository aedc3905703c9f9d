import { EventEmitter } from 'node:events';

import type { VideoPlayerStatus, VideoSource } from 'expo-video';
import { useState } from 'react';
import { View, type ViewProps } from 'react-native';

/** Tests read the player from `screen.getByTestId('video-view').props.player`. */
export class FakeVideoPlayer {
  status: VideoPlayerStatus = 'readyToPlay';
  playing = false;
  loop = false;
  muted = false;
  private readonly emitter = new EventEmitter();

  constructor(readonly source: VideoSource) {}

  get sourceUri() {
    return typeof this.source === 'object' ? this.source?.uri : this.source;
  }

  play() {
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }

  addListener(eventName: string, listener: (payload: unknown) => void) {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  }

  /** Simulates a native status change, such as a decoding failure. */
  emitStatusChange(status: VideoPlayerStatus) {
    const oldStatus = this.status;
    this.status = status;
    this.emitter.emit('statusChange', { status, oldStatus });
  }
}

/** Like the real hook, creates a new player whenever `source` changes by value. */
export function useVideoPlayer(source: VideoSource, setup?: (player: FakeVideoPlayer) => void) {
  function createPlayer() {
    const newPlayer = new FakeVideoPlayer(source);
    setup?.(newPlayer);
    return newPlayer;
  }

  const [player, setPlayer] = useState(createPlayer);
  if (JSON.stringify(source) !== JSON.stringify(player.source)) {
    setPlayer(createPlayer());
  }
  return player;
}

export function VideoView(props: ViewProps) {
  return <View testID="video-view" {...props} />;
}
