import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ActionBar, AppHeader, Logo, PageHeading, Screen } from '../../components';

interface SignInLayoutProps {
  overline?: string;
  title: string;
  description: ReactNode;
  /** Pinned above the keyboard. */
  actions: ReactNode;
  onBack: () => void;
}

export function SignInLayout({
  overline = 'Sign in',
  title,
  description,
  actions,
  onBack,
  children,
}: PropsWithChildren<SignInLayoutProps>): ReactElement {
  return (
    <Screen width="form" header={<AppHeader onBack={onBack} />} footer={<ActionBar>{actions}</ActionBar>}>
      <Logo size={56} />
      <PageHeading overline={overline} title={title} description={description} />
      {children}
    </Screen>
  );
}
