import type { ReactElement } from 'react';

import type { IconName } from '@/constants/icons';

import { Button, type ButtonProps } from './button';
import { StateView } from './state-view';

type EmptyViewProps = {
  icon: IconName | ReactElement;
  title: string;
  message: string;
  action?: ButtonProps;
};

export function EmptyView({ action, ...content }: EmptyViewProps) {
  return (
    <StateView {...content}>{action && <Button variant="tonal" isCompact {...action} />}</StateView>
  );
}
