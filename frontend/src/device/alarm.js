import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import alarmSound from '../../assets/sounds/alarm.wav';

/** @type {import('expo-audio').AudioPlayer | null} Null while the alarm is off. */
let currentPlayer = null;

/** @type {import('../services/device').Alarm} */
export const phoneAlarm = {
  async startSound() {
    const player = createAudioPlayer(alarmSound);
    player.loop = true;
    currentPlayer = player;
    // If the mode is refused, the alarm still sounds unless the phone is silenced.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }).catch(
      () => {},
    );
    if (player === currentPlayer) {
      player.play();
    }
  },

  // Pausing is not enough: expo-audio resumes a player that it paused for the background.
  stopSound() {
    currentPlayer?.pause();
    currentPlayer?.remove();
    currentPlayer = null;
  },
};
