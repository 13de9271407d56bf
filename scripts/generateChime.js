// Writes the new-order chime: three bell notes and a pause, as 16-bit mono WAV that loops without a click.
const { Buffer } = require('node:buffer');
const { writeFileSync } = require('node:fs');

const OUTPUT_PATH = 'assets/sounds/new_order.wav';
const SAMPLE_RATE = 16_000;
const DURATION_SECONDS = 2.4;
const NOTE_FREQUENCIES = [784, 988, 1319];
const NOTE_INTERVAL_SECONDS = 0.18;
const PEAK_AMPLITUDE = 17_000;

function calculateNoteSample(frequency, seconds) {
  if (seconds < 0) return 0;
  const envelope = Math.min(seconds / 0.005, 1) * Math.exp(-5 * seconds);
  const phase = 2 * Math.PI * frequency * seconds;
  return envelope * (Math.sin(phase) + 0.3 * Math.sin(2 * phase));
}

function calculateSample(seconds) {
  const notes = NOTE_FREQUENCIES.map((frequency, index) =>
    calculateNoteSample(frequency, seconds - index * NOTE_INTERVAL_SECONDS),
  );
  return PEAK_AMPLITUDE * notes.reduce((sum, sample) => sum + sample);
}

function encodeHeader(dataByteCount) {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + dataByteCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per sample
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(dataByteCount, 40);
  return header;
}

const sampleCount = SAMPLE_RATE * DURATION_SECONDS;
const samples = Int16Array.from({ length: sampleCount }, (_, index) => calculateSample(index / SAMPLE_RATE));
writeFileSync(OUTPUT_PATH, Buffer.concat([encodeHeader(samples.byteLength), Buffer.from(samples.buffer)]));
