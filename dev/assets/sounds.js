import wavefile from 'wavefile';

const SAMPLE_RATE_HZ = 22_050;
const PEAK_AMPLITUDE = 0.9 * 0x7fff;

// Phone speakers are loudest between 1 and 3 kHz.
const TONE_FREQUENCY_HZ = 1320;
const TONE_DURATION_S = 0.45;
// Fading both ends prevents an audible click.
const TONE_FADE_S = 0.03;
const SILENCE_DURATION_S = 1;

const computeToneSample = timeS => {
  const envelope = Math.min(
    1,
    timeS / TONE_FADE_S,
    (TONE_DURATION_S - timeS) / TONE_FADE_S,
  );
  return envelope * Math.sin(2 * Math.PI * TONE_FREQUENCY_HZ * timeS);
};

/** Encodes mono 16-bit PCM. `computeSample(timeS)` returns a value from -1 to 1. */
const encodeWav = (durationS, computeSample) => {
  const samples = Int16Array.from(
    { length: Math.round(durationS * SAMPLE_RATE_HZ) },
    (_, index) => PEAK_AMPLITUDE * computeSample(index / SAMPLE_RATE_HZ),
  );
  const wav = new wavefile.WaveFile();
  wav.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
  return wav.toBuffer();
};

export const renderSounds = () => ({
  'tone.wav': encodeWav(TONE_DURATION_S, computeToneSample),
  'silence.wav': encodeWav(SILENCE_DURATION_S, () => 0),
});
