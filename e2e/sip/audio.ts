import path from 'node:path';

import type { Page } from '@playwright/test';

/** backend/dev/sip/tones.py defines the same frequencies, and stack.py writes this file. */
export const MICROPHONE_PATH = path.resolve(__dirname, '../../backend/.data/microphone.wav');
export const AGENT_FREQUENCY = 700;
export const CUSTOMER_FREQUENCY = 440;

const TOLERANCE_HZ = 10;

export function isNearFrequency(frequency: number, expectedFrequency: number): boolean {
  return Math.abs(frequency - expectedFrequency) <= TOLERANCE_HZ;
}

/** Return the strongest frequency in the audio that the app receives, or 0 for silence. */
export function measureHeardFrequency(page: Page): Promise<number> {
  return page.evaluate(async () => {
    const stream: MediaStream | undefined = Reflect.get(window, 'callRemoteStream');
    if (!stream) return 0;
    const context = new AudioContext();
    const analyser = new AnalyserNode(context, { fftSize: 16384, smoothingTimeConstant: 0 });
    context.createMediaStreamSource(stream).connect(analyser);
    await new Promise((resolve) => setTimeout(resolve, 500));
    const levels = new Float32Array(analyser.frequencyBinCount);
    analyser.getFloatFrequencyData(levels);
    await context.close();
    return (levels.indexOf(Math.max(...levels)) * context.sampleRate) / analyser.fftSize;
  });
}
