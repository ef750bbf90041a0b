import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

// Replaces global.css, which only Metro compiles. Without it NativeWind ignores className under Jest.
const stylesheet = execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'], {
  cwd: path.join(__dirname, '../..'),
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  encoding: 'utf8',
  stdio: 'pipe',
});

setupAllComponents();
beforeEach(() => registerCSS(stylesheet, { inlineRem: 16 }));
