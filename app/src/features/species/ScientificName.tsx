import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { Text } from '@/components/Text';

/** Phones do not synthesize italics for a loaded font, so the italic face is its own family. */
export function ScientificName({ name }: { name: string }): ReactNode {
  const [isFontLoaded] = useFonts({ Inter_400Regular_Italic });
  return (
    <Text color="textMuted" style={isFontLoaded && { fontFamily: 'Inter_400Regular_Italic' }}>
      {name}
    </Text>
  );
}
