import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import wavefile from 'wavefile';

import { runCommand } from './runCommand';
import { ALARM_TONES } from '../music/alarmTones';
import { ALARM_SAMPLE_RATE, renderAlarmTone } from '../music/renderAlarmTone';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../assets/tones');
const MAX_INT16 = 32_767;

await runCommand(async () => {
  for (const tone of ALARM_TONES) {
    const samples = await renderAlarmTone(tone);
    const pcmSamples = Int16Array.from(samples, (sample) => Math.round(sample * MAX_INT16));
    const wav = new wavefile.WaveFile();
    wav.fromScratch(1, ALARM_SAMPLE_RATE, '16', pcmSamples);
    await writeFile(path.join(OUTPUT_DIRECTORY, `${tone.id}.wav`), wav.toBuffer());
    console.log(`${tone.id}.wav: ${(samples.length / ALARM_SAMPLE_RATE).toFixed(1)} s`);
  }
});
