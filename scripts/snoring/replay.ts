import { resolveArgumentPath, runCommand } from '../runCommand';
import { detectSnoring } from './detectSnoring';
import { readWavSamples } from './wavFile';

void runCommand('npm run -s replay:audio -- <file.wav>...', (filePaths) => {
  for (const filePath of filePaths) {
    const detections = detectSnoring(readWavSamples(resolveArgumentPath(filePath)));
    console.log(JSON.stringify({ filePath, ...detections }));
  }
});
