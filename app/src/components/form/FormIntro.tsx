import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconComponent } from '../Icon';
import { IconCircle } from '../IconCircle';
import { Logo } from '../Logo';
import { Text } from '../Text';

interface FormIntroProps {
  /** Without it the logo is shown. */
  icon?: IconComponent;
  title: string;
  message: string;
}

/** The centred heading above a short form. */
export function FormIntro({ icon, title, message }: FormIntroProps): ReactNode {
  return (
    <View className="items-center gap-1 px-2 py-3">
      {icon ? <IconCircle icon={icon} size={60} /> : <Logo size={60} />}
      <Text role="heading" aria-level={2} variant="title" className="mt-2 text-center">
        {title}
      </Text>
      <Text color="textMuted" className="max-w-full text-center">
        {message}
      </Text>
    </View>
  );
}
