import { format } from 'node:util';
import { captureException } from '@sentry/react-native';

const diagnostics: string[] = [];

function recordDiagnostic(...parameters: unknown[]) {
  diagnostics.push(format(...parameters));
}

jest.spyOn(console, 'error').mockImplementation(recordDiagnostic);
jest.spyOn(console, 'warn').mockImplementation(recordDiagnostic);
// NativeWind reports a remount after a class change with console.log.
jest.spyOn(console, 'log').mockImplementation(recordDiagnostic);
jest.mocked(captureException).mockImplementation(recordDiagnostic);

afterEach(() => {
  if (diagnostics.length > 0)
    throw new Error(`Unexpected console output or crash report:\n${[...new Set(diagnostics.splice(0))].join('\n\n')}`);
});
