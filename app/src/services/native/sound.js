import { Mutex } from 'async-mutex';
import Sound from 'react-native-sound';

const LOOP_FOREVER = -1;
const MIX_WITH_OTHERS = true;

// play() is silent until the file has loaded.
const loadPlayer = filename =>
  new Promise((resolve, reject) => {
    const player = new Sound(filename, Sound.MAIN_BUNDLE, error => {
      if (error) {
        reject(new Error(`Cannot load sound "${filename}": ${error.message}`));
      } else {
        resolve(player);
      }
    });
  });

// Players are released after use: on iOS the library restarts the most recent
// player on any audio route change, even if that player has finished.
export const createSound = () => {
  const mutex = new Mutex();
  let keepAlivePlayer = null;

  // Playback ignores the silent switch; mixing leaves other apps' audio playing.
  Sound.setCategory('Playback', MIX_WITH_OTHERS);

  return {
    async playTone() {
      const player = await loadPlayer('tone.wav');
      player.play(() => {
        player.release();
        // Only the most recent player resumes after an interruption such as a call.
        keepAlivePlayer?.play();
      });
    },

    startKeepAlive: () =>
      mutex.runExclusive(async () => {
        keepAlivePlayer ??= await loadPlayer('silence.wav');
        keepAlivePlayer.setNumberOfLoops(LOOP_FOREVER).play();
      }),

    stopKeepAlive: () =>
      mutex.runExclusive(() => {
        keepAlivePlayer?.release();
        keepAlivePlayer = null;
      }),
  };
};
