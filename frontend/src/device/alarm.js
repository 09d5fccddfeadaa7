import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import alarmSound from '../../assets/sounds/alarm.wav';

// Created on first use: only operations hears the alarm.
let player;

/** @type {import('../services/device').Alarm} */
export const phoneAlarm = {
  startSound() {
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    player ??= createAudioPlayer(alarmSound);
    player.loop = true;
    player.play();
  },
  stopSound() {
    player?.pause();
  },
};
