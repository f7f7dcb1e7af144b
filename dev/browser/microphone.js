import { METERING_INTERVAL_MS } from '../../constants/effects';
import { convertEnergyToDb } from '../../libs/effects/decibels';

const AUDIO_CONSTRAINTS = {
  audio: { autoGainControl: false, echoCancellation: false, noiseSuppression: false }
};

function openStream() {
  return navigator.mediaDevices.getUserMedia(AUDIO_CONSTRAINTS);
}

function closeStream(stream) {
  stream?.getTracks().forEach((track) => track.stop());
}

function readLevelDb(analyser) {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const energy = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
  return convertEnergyToDb(energy);
}

export function createBrowserMicrophone() {
  return {
    async getPermission() {
      const { state } = await navigator.permissions.query({ name: 'microphone' });
      return {
        status: state === 'prompt' ? 'undetermined' : state,
        canAskAgain: state !== 'denied'
      };
    },

    async requestPermission() {
      const stream = await openStream().catch(() => null);
      closeStream(stream);
      return { status: stream ? 'granted' : 'denied', canAskAgain: true };
    },

    // An analyser writes no file.
    async deleteRecordings() {},

    subscribe({ onLevel, onError }) {
      const context = new AudioContext();
      const analyser = context.createAnalyser();
      const pollTimer = setInterval(() => onLevel(readLevelDb(analyser)), METERING_INTERVAL_MS);
      const connectedStream = openStream().then((stream) => {
        context.createMediaStreamSource(stream).connect(analyser);
        return stream;
      }, onError);

      return () => {
        clearInterval(pollTimer);
        connectedStream.then(closeStream).then(() => context.close());
      };
    }
  };
}
