import { Children, useContext, useLayoutEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { cn } from '@/lib/classNames';
import { Text } from '../Text';
import { FormStateContext } from './formState';

export interface FieldProps {
  label: string;
  /** Shown under the input while there is no error. */
  hint?: string;
  className?: string;
}

/** The label above an input, and its error or hint under it. Also works outside a Form. */
export function Field({
  label,
  hint,
  errorText,
  className,
  children,
}: PropsWithChildren<Partial<FieldProps> & { errorText?: string }>): ReactNode {
  const invalidFieldViews = useContext(FormStateContext)?.invalidFieldViews;
  const viewRef = useRef<View>(null);

  useLayoutEffect(() => {
    const view = viewRef.current;
    if (!errorText || !view) return;
    invalidFieldViews?.add(view);
    return () => void invalidFieldViews?.delete(view);
  }, [errorText, invalidFieldViews]);

  return (
    <View ref={viewRef} collapsable={false} className={cn('gap-1', className)}>
      {label ? <Text variant="caption">{label}</Text> : null}
      {children}
      {errorText ? (
        <Text role="alert" variant="caption" color="error">
          {errorText}
        </Text>
      ) : null}
      {hint && !errorText ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

/** Fields side by side. They wrap when one would be narrower than `minFieldWidth`, which scales with the text. */
export function FieldRow({ minFieldWidth = 88, children }: PropsWithChildren<{ minFieldWidth?: number }>): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {Children.map(children, (field) => (
        <View style={{ flexBasis: minFieldWidth * fontScale }} className="shrink grow">
          {field}
        </View>
      ))}
    </View>
  );
}
