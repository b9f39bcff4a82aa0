import type { ReactNode } from 'react';
import { GlassCard } from '../base/GlassCard';
import type { IconName } from '../base/Icon';
import { IconBadge } from '../base/IconBadge';
import { Text } from '../base/Text';

interface SignInCardProps {
  icon: IconName;
  title: string;
  message: string;
  children: ReactNode;
}

export function SignInCard({ icon, title, message, children }: SignInCardProps) {
  return (
    <GlassCard>
      <IconBadge name={icon} />
      <Text role="heading" aria-level={2} variant="panelTitle" centered>
        {title}
      </Text>
      <Text variant="note" centered>
        {message}
      </Text>
      {children}
    </GlassCard>
  );
}
