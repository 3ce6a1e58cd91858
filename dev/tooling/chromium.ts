import type { LaunchOptions } from '@playwright/test';
import { findChromium } from './prerequisites';

/** Launches the system's Chromium, with software WebGL for the map. Chromium refuses to sandbox itself as root. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    chromiumSandbox: process.getuid?.() !== 0,
    args: ['--enable-unsafe-swiftshader', '--disable-quic', '--disable-sync'],
  };
}
