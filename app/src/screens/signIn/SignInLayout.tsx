import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { ActionBar, AppHeader, PageHeading, Screen } from '../../components';
import { DistributorBrand } from '../../features/distributor/DistributorBrand';

/** In a shorter window the logo would push the field under the keyboard. */
const MIN_LOGO_WINDOW_HEIGHT = 740;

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
  const { height } = useWindowDimensions();
  return (
    <Screen width="form" header={<AppHeader onBack={onBack} />} footer={<ActionBar>{actions}</ActionBar>}>
      {height >= MIN_LOGO_WINDOW_HEIGHT && <DistributorBrand />}
      <PageHeading overline={overline} title={title} description={description} />
      {children}
    </Screen>
  );
}
