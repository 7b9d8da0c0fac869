import type { ReactNode } from 'react';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';

type TouchableProps = Omit<TouchableRippleProps, 'children' | 'ref'> & {
  children: ReactNode;
};

/** A pressable area with the platform's press feedback, clipped to its border radius. */
export function Touchable({ children, ...touchableProps }: TouchableProps) {
  return (
    <TouchableRipple borderless role="button" {...touchableProps}>
      <>{children}</>
    </TouchableRipple>
  );
}
