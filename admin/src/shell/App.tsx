import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { createBrowserRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import { Toaster } from 'sonner';
import { LoadingState } from '../components/QueryState';
import { queryClient } from '../lib/queries';
import { CrashPage, NotFoundPage } from './errorPages';
import { ignoreRepeatedClicks } from './ignoreRepeatedClicks';
import { Layout } from './Layout';
import { PAGE_ROUTES } from './routes';

const router = createBrowserRouter(
  [
    {
      Component: Layout,
      HydrateFallback: LoadingState,
      children: [
        { ErrorBoundary: CrashPage, children: [...PAGE_ROUTES, { path: '*', Component: NotFoundPage }] },
      ],
    },
  ],
  { basename: '/admin' },
);

const TOAST_OPTIONS = {
  unstyled: true,
  className:
    'flex w-full items-center gap-2 rounded-xl bg-selected px-4 py-3 font-sans font-semibold wrap-anywhere text-on-selected shadow-xl',
};

export function App(): ReactElement {
  useEffect(() => ignoreRepeatedClicks(), []);
  return (
    <QueryClientProvider client={queryClient}>
      <RouterProvider router={router} />
      <Toaster position="bottom-center" toastOptions={TOAST_OPTIONS} />
    </QueryClientProvider>
  );
}
