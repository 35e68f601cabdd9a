import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

// In order of preference: the headless shell opens a context several times faster.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

const directories = (process.env.PATH ?? '').split(delimiter);
const candidatePaths = EXECUTABLE_NAMES.flatMap(name =>
  directories.map(directory => join(directory, name)),
);

const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');

export const launchOptions = { executablePath, args: ['--disable-gpu', '--disable-quic'] };
