import { DialogPanel, Dialog as HeadlessDialog } from '@headlessui/react';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Outlet, ScrollRestoration, useBeforeUnload, useBlocker } from 'react-router';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { DiscardDialog } from '../components/form/DiscardDialog';
import { OpenMenuContext } from '../components/Page';
import { useSession } from '../lib/session';
import { signOut } from '../lib/signOut';
import { hasUnsavedInput } from '../lib/unsavedInput';
import { Brand } from './Brand';
import { Sidebar } from './Sidebar';
import { SignInForm } from './SignInForm';

function confirmUnload(event: BeforeUnloadEvent): void {
  if (hasUnsavedInput()) event.preventDefault();
}

function UnsavedInputGuard(): ReactNode {
  const blocker = useBlocker(({ currentLocation, nextLocation, historyAction }) => {
    // A filter replaces the query string and keeps the page. A link such as "Next model" opens another record.
    const opensRecord = historyAction !== 'REPLACE' && currentLocation.search !== nextLocation.search;
    return (opensRecord || currentLocation.pathname !== nextLocation.pathname) && hasUnsavedInput();
  });
  useBeforeUnload(confirmUnload);
  return blocker.state === 'blocked' && <DiscardDialog onKeep={blocker.reset} onDiscard={blocker.proceed} />;
}

function SignInPage(): ReactElement {
  return (
    <main className="flex min-h-dvh bg-hero p-4">
      <div className="m-auto flex w-full max-w-md flex-col gap-4 rounded-3xl bg-surface p-8">
        <Brand />
        <h1 className="mt-2 text-2xl font-extrabold tracking-tight text-heading">Sign in</h1>
        <SignInForm />
      </div>
    </main>
  );
}

function ManagerLayout({ email }: { email: string }): ReactElement {
  const { token } = useSession();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <div className="flex">
      <div className="sticky top-0 self-start max-lg:hidden">
        <Sidebar />
      </div>
      <HeadlessDialog
        aria-label="Menu"
        open={isMenuOpen}
        onClose={setIsMenuOpen}
        className="fixed inset-0 z-20 bg-scrim"
      >
        <DialogPanel className="w-fit">
          <Sidebar onNavigate={() => setIsMenuOpen(false)} />
        </DialogPanel>
      </HeadlessDialog>
      <OpenMenuContext value={() => setIsMenuOpen(true)}>
        <Outlet />
      </OpenMenuContext>
      {!token && (
        <Dialog title="Sign in again">
          <p>Your session has ended. What you typed on this page is kept.</p>
          <SignInForm defaultEmail={email} />
          <Button onClick={signOut}>Sign out and leave this page</Button>
        </Dialog>
      )}
      <UnsavedInputGuard />
      <ScrollRestoration />
    </div>
  );
}

export function Layout(): ReactElement {
  const { manager } = useSession();
  return manager ? <ManagerLayout email={manager.email} /> : <SignInPage />;
}
